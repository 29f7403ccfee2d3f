const DailyJournal = () => null;

export default DailyJournal;
