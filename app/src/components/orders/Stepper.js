import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export const StepButton = memo(({ step, name, disabled, onStep }) => {
  const { t } = useLanguage();
  return (
    <IconButton
      variant="round"
      icon={step > 0 ? 'add' : 'remove'}
      label={t(step > 0 ? 'orders.oneMore' : 'orders.oneLess', { name })}
      disabled={disabled}
      onPress={() => onStep(step)}
    />
  );
});

/** `onStep` gets 1 or -1. */
export const Stepper = ({ name, value, min = 0, max, onStep }) => (
  <View style={styles.stepper}>
    <StepButton step={-1} name={name} disabled={value <= min} onStep={onStep} />
    <Text bold align="center" style={styles.value}>
      {value}
    </Text>
    <StepButton step={1} name={name} disabled={value >= max} onStep={onStep} />
  </View>
);

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 30, paddingHorizontal: 4 },
});
