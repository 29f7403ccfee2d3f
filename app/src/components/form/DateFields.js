import { useController } from 'react-hook-form';
import { DateInput } from './DateInput';
import { Field } from './Field';

/** Its value is 'YYYY-MM-DD'. */
export const DateField = ({ control, name, label, hint, style, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error} isEmpty={!field.value} style={style}>
      <DateInput
        label={label}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
};

/** Its value is in epoch milliseconds. */
export const DateTimeField = (props) => <DateField mode="datetime" {...props} />;
