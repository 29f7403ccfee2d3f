import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { colors, sizes, space } from '../styles/tokens';

export const TabBar = ({ state, descriptors, navigation }) => {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  if (state.routes.length === 1) return null;

  const dark = state.routes[state.index].name === 'Kitchen';
  const [restingInk, selectedInk] = dark ? ['kitchenMuted', 'kitchenAccent'] : ['secondary', 'accent'];
  return (
    <View role="tablist" style={[styles.bar, dark && styles.darkBar]}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const { icon } = descriptors[key].options;
        const label = t(`common.tab.${name}`);
        const ink = selected ? selectedInk : restingInk;
        return (
          <Touchable
            key={key}
            role="tab"
            label={label}
            selected={selected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isWide && styles.wideTab]}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={24} color={ink} />
            <Text
              size={isWide ? 'label' : 'tiny'}
              bold={selected}
              color={ink}
              numberOfLines={1}
              style={isPhone && styles.phoneLabel}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  darkBar: { backgroundColor: colors.kitchenSurface, borderColor: colors.kitchenRaised },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touch,
    minHeight: sizes.bar - 1,
  },
  wideTab: { flexBasis: 0, flexDirection: 'row', gap: space.sm },
  phoneLabel: { fontSize: 11 },
});
