import { ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tabs` are `{value, label, count}`. They share the width, and scroll when they do not fit. */
export const InnerTabs = ({ tabs, value, onChange }) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    style={styles.bar}
    contentContainerStyle={styles.tabs}
  >
    {tabs.map((tab) => {
      const selected = tab.value === value;
      const label = tab.count ? `${tab.label} ${tab.count}` : tab.label;
      return (
        <Touchable
          key={tab.value}
          role="tab"
          label={label}
          selected={selected}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, selected && styles.selected]}
        >
          <Text bold={selected} color={selected ? 'accent' : 'secondary'} numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button - 1,
    paddingHorizontal: space.lg,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});
