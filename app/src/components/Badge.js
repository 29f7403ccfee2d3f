import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { grounds } from '../styles/palette';
import { radius, space, tones } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export const Badge = memo(({ label, icon, tone = 'neutral', style, ...props }) => (
  <View
    style={[styles.badge, grounds[tones[tone].ground], tone === 'alert' && styles.count, style]}
    {...props}
  >
    {icon && <Icon name={icon} size={14} color={tones[tone].ink} />}
    <Text bold size="small" color={tones[tone].ink} numberOfLines={1}>
      {label}
    </Text>
  </View>
));

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radius.round,
  },
  count: { minWidth: 26, minHeight: 26, paddingHorizontal: 6 },
});
