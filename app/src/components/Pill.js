import { ScrollView, StyleSheet } from 'react-native';
import { grounds } from '../styles/palette';
import { radius, sizes, space, tones } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTED = { ground: 'dark', ink: 'inverse' };
const KITCHEN = { ground: 'kitchenRaised', ink: 'kitchenSoft' };
const KITCHEN_SELECTED = { ground: 'kitchenText', ink: 'dark' };

export const Pill = ({ label, icon, selected, tone = 'neutral', dark, disabled, style, ...props }) => {
  const [resting, chosen] = dark ? [KITCHEN, KITCHEN_SELECTED] : [tones[tone], SELECTED];
  const { ground, ink } = selected ? chosen : resting;
  const color = disabled ? 'disabled' : ink;
  return (
    <Touchable
      label={label}
      selected={selected}
      disabled={disabled}
      style={[styles.pill, grounds[ground], style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text bold size={icon ? 'label' : 'body'} color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

/** One choice among `options` (`{value, label, icon}`), in a row that scrolls. */
export const PillRow = ({ options, value, onChange, dark, style, contentStyle }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.row, style]}
    contentContainerStyle={[styles.rowContent, contentStyle]}
  >
    {options.map((option) => (
      <Pill
        key={String(option.value)}
        label={option.label}
        icon={option.icon}
        dark={dark}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touch,
    minWidth: sizes.bar,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, minHeight: sizes.touch },
  rowContent: { gap: space.sm, alignItems: 'center' },
});
