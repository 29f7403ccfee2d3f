import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is plain, outline or round. */
export const IconButton = ({ icon, variant = 'plain', color = 'text', disabled, style, ...props }) => (
  <Touchable disabled={disabled} style={[styles.plain, styles[variant], style]} {...props}>
    <Icon name={icon} size={variant === 'round' ? 20 : 24} color={disabled ? 'disabled' : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  plain: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  outline: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.surface },
  round: { borderRadius: radius.round, backgroundColor: colors.fill },
});
