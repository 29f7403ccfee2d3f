const IntegrationSettings = () => null;

export default IntegrationSettings;
