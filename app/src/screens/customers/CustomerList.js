const CustomerList = () => null;

export default CustomerList;
