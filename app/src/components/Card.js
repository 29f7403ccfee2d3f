import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../styles/tokens';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must hold no other control. */
export const Card = ({ onPress, style, ...props }) =>
  onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} pressedStyle={styles.pressed} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    boxShadow: shadows.card,
  },
  pressed: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
});
