const DeliveryList = () => null;

export default DeliveryList;
