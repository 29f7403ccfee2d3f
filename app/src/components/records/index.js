export { FieldRow } from './FieldRow';
export { FormSheet } from './FormSheet';
export { RecordForm } from './RecordForm';
export { RecordList } from './RecordList';
export {
  changeRecord,
  refreshRecords,
  useAllRecords,
  useRecord,
  useRecordPages,
  useSearchText,
} from './useRecords';
