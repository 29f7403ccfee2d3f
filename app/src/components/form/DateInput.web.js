import { View } from 'react-native';
import { colors, fonts, typeScale } from '../../styles/tokens';
import { boxStyles } from '../InputBox';
import { DATE_MODES } from './dateModes';

const INPUTS = {
  date: { type: 'date', pattern: 'YYYY-MM-DD' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: 'YYYY-MM-DDTHH:mm' },
};

export const DateInput = ({ mode = 'date', label, value, onChange, invalid, style }) => {
  const { toMoment, toValue } = DATE_MODES[mode];
  const { type, pattern } = INPUTS[mode];
  // A date or time stays text, so that a half-typed year such as 0002 is not read as 1902.
  const isText = mode !== 'datetime';
  const change = ({ target: { value: typed } }) =>
    onChange(typed ? (isText ? typed : toValue(toMoment(new Date(typed)))) : null);
  return (
    <View style={[boxStyles.box, invalid && boxStyles.invalid, style]}>
      <input
        type={type}
        aria-label={label}
        aria-invalid={invalid}
        value={value ? (isText ? value : toMoment(value).format(pattern)) : ''}
        onChange={change}
        style={inputStyle}
      />
    </View>
  );
};

const inputStyle = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: typeScale.body.fontSize,
};
