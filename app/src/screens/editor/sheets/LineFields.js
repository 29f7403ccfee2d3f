import { MAX_QTY } from '@cloud-pos/core/orders/model';
import { unmetGroup } from '@cloud-pos/core/menu';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Badge, Column, Icon, Row, Text, Touchable } from '../../../components';
import { IntegerField, TextField } from '../../../components/form';
import { StepButton } from '../../../components/orders/Stepper';
import { useLanguage } from '../../../hooks/useLanguage';
import { colors, radius, sizes, space } from '../../../styles/tokens';

function ruleOf({ min, max }, t) {
  if (min === 0) return t('editor.modifiers.upTo', { max });
  return t(min === max ? 'editor.modifiers.exactly' : 'editor.modifiers.between', { min, max });
}

const Option = ({ modifier, currency, isSingle, selected, disabled, onPress }) => {
  const { nameOf } = useLanguage();
  const marks = isSingle ? ['radio-button-off', 'radio-button-on'] : ['square-outline', 'checkbox'];
  const ink = (disabled && 'disabled') || (selected && 'accentPressed') || 'text';
  return (
    <Touchable
      role={isSingle ? 'radio' : 'checkbox'}
      selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, selected && styles.chosen]}
    >
      <Icon name={marks[Number(selected)]} color={selected ? 'accent' : 'disabled'} />
      <Text bold={selected} color={ink} style={styles.grow}>
        {nameOf(modifier)}
      </Text>
      {modifier.priceDelta !== 0 && (
        <Amount
          signed
          size="caption"
          color={disabled ? 'disabled' : 'textSoft'}
          value={modifier.priceDelta}
          currency={currency}
        />
      )}
    </Touchable>
  );
};

const Group = ({ group, currency, value, showsError, onChange }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const chosen = group.modifiers.map(({ id }) => id).filter((id) => value.includes(id));
  const isSingle = group.max === 1;
  const isUnmet = Boolean(unmetGroup([group], value));
  const toggle = (id) => {
    if (!chosen.includes(id)) onChange([...value.filter((kept) => !isSingle || !chosen.includes(kept)), id]);
    else if (!isSingle || group.min === 0) onChange(value.filter((kept) => kept !== id));
  };
  return (
    <Column gap="sm">
      <Row>
        <Text bold style={styles.grow}>
          {nameOf(group)}
        </Text>
        <Badge tone={isUnmet ? 'warning' : 'neutral'} label={ruleOf(group, t)} />
      </Row>
      <Row wrap role={isSingle ? 'radiogroup' : 'group'} aria-label={nameOf(group)} style={styles.options}>
        {group.modifiers.map((modifier) => (
          <Option
            key={modifier.id}
            modifier={modifier}
            currency={currency}
            isSingle={isSingle}
            selected={chosen.includes(modifier.id)}
            disabled={!isSingle && chosen.length >= group.max && !chosen.includes(modifier.id)}
            onPress={() => toggle(modifier.id)}
          />
        ))}
        {group.modifiers.length % 2 === 1 && <View style={styles.filler} />}
      </Row>
      {showsError && isUnmet && (
        <Text role="alert" size="caption" color="errorStrong">
          {t('errors.modifier_count')}
        </Text>
      )}
    </Column>
  );
};

export const ModifierFields = ({ control, groups, currency }) => {
  const { field, fieldState } = useController({ control, name: 'modifierIds' });
  return groups.map((group) => (
    <Group
      key={group.id}
      group={group}
      currency={currency}
      value={field.value}
      showsError={fieldState.invalid}
      onChange={field.onChange}
    />
  ));
};

export const QuantityField = ({ control, name, max = MAX_QTY, style }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'qty' });
  const step = (by) => field.onChange(Math.min(max, Math.max(1, (field.value || 0) + by)));
  return (
    <Row style={[styles.quantity, style]}>
      <View style={styles.step}>
        <StepButton step={-1} name={name} disabled={field.value <= 1} onStep={step} />
      </View>
      <IntegerField control={control} name="qty" label={t('editor.line.qty')} style={styles.grow} />
      <View style={styles.step}>
        <StepButton step={1} name={name} disabled={field.value >= max} onStep={step} />
      </View>
    </Row>
  );
};

export const QuantityAndNote = ({ control, name }) => {
  const { t } = useTranslation();
  return (
    <Row wrap gap="lg" style={styles.top}>
      <QuantityField control={control} name={name} />
      <TextField
        nullable
        control={control}
        name="note"
        label={t('editor.line.note')}
        placeholder={t('editor.line.noteExample')}
        style={styles.note}
      />
    </Row>
  );
};

const LABEL_HEIGHT = 24;
const OPTION = { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.md, borderWidth: 1 };

const styles = StyleSheet.create({
  grow: { flex: 1 },
  top: { alignItems: 'flex-start' },
  options: { alignItems: 'stretch' },
  option: {
    ...OPTION,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
  },
  filler: { ...OPTION, borderColor: colors.transparent },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  quantity: { width: 220, alignItems: 'flex-start' },
  step: { marginTop: LABEL_HEIGHT + 2 },
  note: { flexGrow: 1, flexBasis: 220 },
});
