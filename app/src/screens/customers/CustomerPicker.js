const CustomerPicker = () => null;

export default CustomerPicker;
