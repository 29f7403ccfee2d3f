const OrderDetail = () => null;

export default OrderDetail;
