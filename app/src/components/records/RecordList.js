const RecordList = () => null;

export default RecordList;
