import { StyleSheet, View } from 'react-native';
import { grounds } from '../styles/palette';
import { radius, space, tones } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/** A tinted message that stays on the screen. Children go at its end. */
export const Notice = ({ message, tone = 'accent', icon, style, children }) => (
  <View
    role={tone === 'error' ? 'alert' : undefined}
    style={[styles.notice, grounds[tones[tone].ground], style]}
  >
    <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} color={tones[tone].ink} />
    <Text size="label" color={tones[tone].ink} style={styles.message}>
      {message}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  message: { flex: 1 },
});
