import { asciiDigits } from '@cloud-pos/core/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyPress } from '../hooks/useKeyPress';
import { useLanguage } from '../hooks/useLanguage';
import { colors, radius, sizes, space } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KEYBOARD_KEYS = { Backspace: 'back', Delete: 'clear', '.': '.', ',': '.', '٫': '.' };

const Face = ({ name, label }) => {
  if (name === 'back') return <Icon name="backspace-outline" size={26} />;
  return (
    <Text bold size={name === 'clear' ? 'body' : 'heading'} color={name === 'clear' ? 'textSoft' : 'text'}>
      {name === 'clear' ? label : name}
    </Text>
  );
};

/**
 * Calls `onKey` with a digit, '.', 'back' or 'clear', from a tap or a keyboard, and `onSubmit` on Enter.
 * `extraKey`, beside the zero, is '.', 'clear' or null. The keys fill the height that `style` gives.
 */
export const Keypad = ({ onKey, onSubmit, extraKey = '.', disabled, style }) => {
  const { t } = useTranslation();
  const { isRtl } = useLanguage();
  const labels = { back: t('common.deleteDigit'), clear: t('common.clear'), '.': t('common.decimalPoint') };
  const rows = [[...'123'], [...'456'], [...'789'], [extraKey, '0', 'back']];

  useKeyPress((pressed) => {
    if (pressed === 'Enter' && onSubmit) {
      onSubmit();
      return true;
    }
    const key = /^\d$/.test(asciiDigits(pressed)) ? asciiDigits(pressed) : KEYBOARD_KEYS[pressed];
    if (!key || (key === '.' && extraKey !== '.')) return false;
    onKey(key);
    return true;
  }, !disabled);

  return (
    <View style={[styles.keypad, style]}>
      {rows.map((keys) => (
        <View key={keys[1]} style={[styles.row, isRtl && styles.unmirrored]}>
          {keys.map((key) =>
            key ? (
              <Touchable
                key={key}
                label={labels[key] ?? key}
                disabled={disabled}
                onPress={() => onKey(key)}
                style={styles.key}
                pressedStyle={styles.pressed}
              >
                <Face name={key} label={labels[key]} />
              </Touchable>
            ) : (
              <View key="gap" style={styles.gap} />
            ),
          )}
        </View>
      ))}
    </View>
  );
};

/** The text of an amount after one key, with at most `decimals` places. */
export function typeKey(text, key, decimals) {
  if (key === 'clear') return '';
  if (key === 'back') return text.slice(0, -1);
  const next = (text + key).replace(/^0+(?=\d)/, '').replace(/^\./, '0.');
  const allowed = decimals ? new RegExp(`^\\d{1,9}(\\.\\d{0,${decimals}})?$`) : /^\d{1,9}$/;
  return allowed.test(next) ? next : text;
}

const styles = StyleSheet.create({
  keypad: { gap: space.sm },
  row: { flex: 1, flexDirection: 'row', gap: space.sm, minHeight: sizes.touch },
  // Keypads read 1 2 3 from the left in Arabic too.
  unmirrored: { flexDirection: 'row-reverse' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  gap: { flex: 1 },
  pressed: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
});
