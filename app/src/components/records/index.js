export { FieldGroup } from './FieldGroup';
export { FieldRow } from './FieldRow';
export { FormSheet } from './FormSheet';
export { NameFields } from './NameFields';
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
