import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { colors, radius, space } from '../../styles/tokens';
import { METHOD_ICONS } from './moneyText';

const ROOMY_WIDTH = 1200;

export const MethodTabs = memo(({ methods, value, disabled, onChange }) => {
  const { t } = useTranslation();
  const { width, isPhone } = useLayout();
  const isStacked = isPhone || (methods.length > 3 && width < ROOMY_WIDTH);
  const stackedSize = isPhone ? 'tiny' : 'caption';
  return (
    <View role="radiogroup" aria-label={t('payment.method')} style={[styles.row, isPhone && styles.tight]}>
      {methods.map((method) => {
        const selected = method === value;
        const color = selected ? 'successText' : 'text';
        const label = t(`common.method.${method}`);
        return (
          <Touchable
            key={method}
            role="radio"
            label={label}
            selected={selected}
            disabled={disabled}
            onPress={() => onChange(method)}
            style={[styles.method, !isStacked && styles.inline, selected && styles.selected]}
          >
            <Icon name={METHOD_ICONS[method]} size={22} color={color} />
            <Text
              bold
              size={isStacked ? stackedSize : 'body'}
              color={color}
              align="center"
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tight: { gap: space.xs },
  method: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
  },
  inline: { flexDirection: 'row', gap: space.sm, minHeight: 64 },
  selected: {
    borderColor: colors.successStrong,
    backgroundColor: colors.successTint,
    boxShadow: `inset 0 0 0 1px ${colors.successStrong}`,
  },
  label: { flexShrink: 1 },
});
