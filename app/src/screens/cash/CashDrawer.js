const CashDrawer = () => null;

export default CashDrawer;
