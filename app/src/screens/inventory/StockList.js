const StockList = () => null;

export default StockList;
