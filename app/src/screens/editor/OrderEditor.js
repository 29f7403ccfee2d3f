const OrderEditor = () => null;

export default OrderEditor;
