import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../../styles/tokens';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerBox } from './PickerBox';

/** `options` are `{value, label, detail, icon}`. With `multiple`, `value` is an array. */
export const Select = ({ label, options, value, onChange, multiple, placeholder, ...props }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = multiple ? (value ?? []) : [value ?? null];
  const labels = options.filter((option) => chosen.includes(option.value)).map((option) => option.label);

  const pick = (picked) => {
    if (multiple)
      return onChange(
        chosen.includes(picked) ? chosen.filter((kept) => kept !== picked) : [...chosen, picked],
      );
    setOpen(false);
    return onChange(picked);
  };

  return (
    <>
      <PickerBox
        icon="chevron-down"
        label={label}
        text={labels.join(t('common.listSeparator'))}
        placeholder={placeholder ?? t('common.choose')}
        onPress={() => setOpen(true)}
        {...props}
      />
      {open && (
        <OptionSheet
          title={label}
          options={options}
          chosen={chosen}
          multiple={multiple}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export const SelectField = ({ control, name, label, hint, style, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error} isEmpty={!field.value} style={style}>
      <Select
        label={label}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
};

export const MultiSelectField = (props) => <SelectField multiple {...props} />;

/** One of a few options, all in view as pills. */
export const ChoiceField = ({ control, name, label, hint, options, disabled, style }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error} isEmpty={!field.value} style={style}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(({ value, ...option }) => (
          <Pill
            key={String(value)}
            role="radio"
            disabled={disabled}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
            {...option}
          />
        ))}
      </Row>
    </Field>
  );
};

export const SwitchField = ({ control, name, label, hint, disabled, style }) => {
  const { field, fieldState } = useController({ control, name });
  const on = Boolean(field.value);
  return (
    <Field error={fieldState.error} style={style}>
      <Touchable
        role="switch"
        label={label}
        selected={on}
        disabled={disabled}
        onPress={() => field.onChange(!on)}
        style={styles.switchRow}
      >
        <View style={styles.words}>
          <Text color={disabled ? 'disabled' : 'text'}>{label}</Text>
          {hint ? (
            <Text size="caption" color="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: sizes.touch },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.disabled },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
