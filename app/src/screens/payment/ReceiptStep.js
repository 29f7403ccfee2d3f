const ReceiptStep = () => null;

export default ReceiptStep;
