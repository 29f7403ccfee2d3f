import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, space, typeScale } from '../../styles/tokens';
import { Icon } from '../Icon';
import { boxStyles } from '../InputBox';
import { Text } from '../Text';
import { DATE_MODES } from './dateModes';

const INPUTS = {
  date: { type: 'date', pattern: 'YYYY-MM-DD' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: 'YYYY-MM-DDTHH:mm' },
};

/** The browser spells a date in its own language and order, so at rest the app's spelling covers it. */
export const DateInput = ({ mode = 'date', label, value, onChange, invalid, style }) => {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const { toMoment, toValue, toText } = DATE_MODES[mode];
  const { type, pattern } = INPUTS[mode];
  // A date or time stays text, so that a half-typed year such as 0002 is not read as 1902.
  const isText = mode !== 'datetime';
  const change = ({ target: { value: typed } }) =>
    onChange(typed ? (isText ? typed : toValue(toMoment(new Date(typed)))) : null);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, invalid && boxStyles.invalid, style]}>
      <input
        type={type}
        aria-label={label}
        aria-invalid={invalid}
        value={value ? (isText ? value : toMoment(value).format(pattern)) : ''}
        onChange={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onClick={({ target }) => target.showPicker()}
        style={inputStyle}
      />
      {!isFocused && (
        <View aria-hidden style={styles.cover}>
          <Text color={value ? 'text' : 'secondary'} numberOfLines={1}>
            {value ? toText(toMoment(value)) : t('common.choose')}
          </Text>
          <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} size={18} color="secondary" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});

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
