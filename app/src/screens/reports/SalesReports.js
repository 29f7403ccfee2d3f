const SalesReports = () => null;

export default SalesReports;
