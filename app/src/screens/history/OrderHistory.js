const OrderHistory = () => null;

export default OrderHistory;
