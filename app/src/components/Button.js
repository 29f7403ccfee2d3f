import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { grounds } from '../styles/palette';
import { colors, radius, sizes, space } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: 'accent', ink: 'inverse' },
  dark: { ground: 'dark', ink: 'inverse' },
  success: { ground: 'successStrong', ink: 'inverse' },
  danger: { ground: 'errorStrong', ink: 'inverse' },
  slate: { ground: 'kitchenSlate', ink: 'inverse' },
  outline: { ground: 'surface', ink: 'text', outlined: true },
  tint: { ground: 'accentTint', ink: 'accentPressed' },
  text: { ground: 'transparent', ink: 'accent' },
  dangerText: { ground: 'transparent', ink: 'errorStrong' },
};

/** `size` is small (44), medium (52) or large (64). */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'small',
  disabled,
  loading,
  style,
  ...props
}) => {
  const look = VARIANTS[variant];
  const ground = disabled && look.ground !== 'transparent' ? 'fill' : look.ground;
  const ink = disabled ? 'disabled' : look.ink;
  return (
    <Touchable
      label={label}
      disabled={Boolean(disabled || loading)}
      aria-busy={loading}
      style={[styles.button, styles[size], grounds[ground], look.outlined && styles.outlined, style]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text bold size={size === 'large' ? 'title' : 'body'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: 88,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  small: { minHeight: sizes.touch },
  medium: { minHeight: sizes.button },
  large: { minHeight: 64 },
  outlined: { borderWidth: 1, borderColor: colors.borderStrong },
  label: { flexShrink: 1 },
});
