const KitchenDisplay = () => null;

export default KitchenDisplay;
