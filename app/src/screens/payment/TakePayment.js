const TakePayment = () => null;

export default TakePayment;
