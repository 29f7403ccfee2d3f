const BackOffice = () => null;

export default BackOffice;
