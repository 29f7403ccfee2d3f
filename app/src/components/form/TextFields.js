import { asciiDigits } from '@cloud-pos/core/text';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { IconButton } from '../IconButton';
import { boxStyles, InputBox } from '../InputBox';
import { Text } from '../Text';
import { Field } from './Field';

const same = (value) => value;

/** `toValue` turns the typed text into the form's value, and `toText` turns a value set elsewhere into text. */
export const TextField = ({
  control,
  name,
  label,
  hint,
  unit,
  nullable,
  toValue = same,
  toText = String,
  tidy = same,
  style,
  ...props
}) => {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState(null);
  const savedText = value === null || value === undefined ? '' : toText(value);
  const text = typed && Object.is(typed.value, value) ? typed.text : savedText;

  const type = (raw) => {
    const next = tidy(raw);
    const nextValue = nullable && next.trim() === '' ? null : toValue(next);
    setTyped({ text: next, value: nextValue });
    onChange(nextValue);
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error} isEmpty={text === ''} style={style}>
      <InputBox
        ref={ref}
        label={label}
        value={text}
        onChangeText={type}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        after={unit ? <Text color="secondary">{unit}</Text> : null}
        {...props}
      />
    </Field>
  );
};

export const PasswordField = (props) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      color="secondary"
      label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
      onPress={() => setShown(!shown)}
      style={boxStyles.endButton}
    />
  );
  return (
    <TextField
      ltr
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      after={toggle}
      {...props}
    />
  );
};

// Lengths and groups differ by country, so the mask keeps only a leading plus and the digits.
const PHONE_DIGITS = Array(17).fill(/\d/);

function maskPhone(raw) {
  const text = asciiDigits(raw).trim();
  return formatWithMask({ text, mask: text.startsWith('+') ? [/\+/, ...PHONE_DIGITS] : PHONE_DIGITS }).masked;
}

export const PhoneField = (props) => <TextField ltr inputMode="tel" tidy={maskPhone} {...props} />;
