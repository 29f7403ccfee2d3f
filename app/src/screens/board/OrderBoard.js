const OrderBoard = () => null;

export default OrderBoard;
