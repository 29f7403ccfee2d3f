export { ChoiceField, MultiSelectField, Select, SelectField, SwitchField } from './ChoiceFields';
export { DateTimeField } from './DateFields';
export { DateInput } from './DateInput';
export { Field } from './Field';
export { AmountField, DecimalField, IntegerField } from './NumberFields';
export { PasswordField, PhoneField, TextField } from './TextFields';
export { submitWith, useZodForm } from './useZodForm';
