const GatewaySettings = () => null;

export default GatewaySettings;
