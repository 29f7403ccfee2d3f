import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { haptics } from '../services/haptics';
import { errorText } from '../services/toasts';
import { colors, radius, space } from '../styles/tokens';
import { Button } from './Button';
import { Keypad } from './Keypad';
import { Text } from './Text';

const MIN_DIGITS = 4;
const MAX_DIGITS = 6;
const SHAKE_OFFSETS = [10, -10, 6, -6, 0];

const shake = (offset) =>
  Animated.sequence(
    SHAKE_OFFSETS.map((toValue) =>
      Animated.timing(offset, { toValue, duration: 50, useNativeDriver: Platform.OS !== 'web' }),
    ),
  ).start();

/** Takes a PIN of 4 to 6 digits. When `onPin` rejects, the dots shake and the reason is shown. */
export const PinPad = ({ submitLabel, onPin }) => {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const [offset] = useState(() => new Animated.Value(0));
  const [{ length, busy, error }, setShown] = useState({ length: 0 });
  // Keys can arrive faster than React redraws.
  const typed = useRef('');

  const enter = (pin, shown) => {
    typed.current = pin;
    setShown({ length: pin.length, ...shown });
  };
  const submit = async () => {
    const pin = typed.current;
    if (pin.length < MIN_DIGITS) return;
    enter('', { length: pin.length, busy: true });
    try {
      await onPin(pin);
      enter('');
    } catch (refusal) {
      haptics.failure();
      shake(offset);
      enter('', { error: refusal });
    }
  };
  const press = (key) => {
    if (key === 'clear') enter('');
    else enter(key === 'back' ? typed.current.slice(0, -1) : (typed.current + key).slice(0, MAX_DIGITS));
  };

  return (
    <View style={styles.pad}>
      <Animated.View
        role="img"
        aria-label={t('auth.digitsEntered', { count: length })}
        style={[styles.dots, { transform: [{ translateX: offset }] }]}
      >
        {Array.from({ length: Math.max(MIN_DIGITS, length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < length && styles.filled, error && styles.refused]} />
        ))}
      </Animated.View>
      <Text
        role={error ? 'alert' : undefined}
        size="caption"
        color="errorStrong"
        align="center"
        style={styles.reason}
      >
        {error && errorText(error)}
      </Text>
      <Keypad
        extraKey="clear"
        disabled={busy}
        onKey={press}
        onSubmit={submit}
        style={isShort ? styles.shortKeys : styles.keys}
      />
      <Button
        size="medium"
        label={submitLabel}
        loading={busy}
        disabled={length < MIN_DIGITS}
        onPress={submit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { gap: space.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, paddingTop: space.sm },
  dot: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 2, borderColor: colors.disabled },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  refused: { borderColor: colors.error },
  reason: { minHeight: 20 },
  keys: { height: 296 },
  shortKeys: { height: 232 },
});
