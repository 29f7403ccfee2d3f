import { Platform, StyleSheet } from 'react-native';
import { haptics } from '../services/haptics';
import { PlainPressable } from './PlainPressable';

const TOGGLED = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });
const STATE_BY_ROLE = {
  tab: 'aria-selected',
  radio: 'aria-checked',
  checkbox: 'aria-checked',
  switch: 'aria-checked',
};

/** The base of every control: a role, a label, a pressed look and a haptic tick. `onPress` gets no event. */
export const Touchable = ({ role = 'button', label, selected, onPress, style, pressedStyle, ...props }) => (
  <PlainPressable
    role={role}
    aria-label={label}
    {...(selected !== undefined && { [STATE_BY_ROLE[role] ?? TOGGLED]: selected })}
    onPress={() => {
      haptics.tap();
      onPress?.();
    }}
    style={({ pressed }) => [styles.base, style, pressed && (pressedStyle ?? styles.pressed)]}
    {...props}
  />
);

const styles = StyleSheet.create({
  base: { userSelect: 'none' },
  pressed: { opacity: 0.7 },
});
