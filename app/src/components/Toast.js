import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, space } from '../styles/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MARKS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  warning: { name: 'warning', color: 'warning' },
  info: { name: 'information-circle', color: 'kitchenAccent' },
};

export const Toast = ({ message, tone, action, onDismiss }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const act = () => {
    onDismiss();
    action.onPress();
  };
  return (
    <View role="alert" aria-live="polite" style={[styles.toast, { marginTop: top + space.xs }]}>
      <Icon size={22} {...MARKS[tone]} />
      <Text size="label" color="inverse" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="slate" label={action.label} onPress={act} />}
      <IconButton icon="close" color="kitchenSoft" label={t('common.dismiss')} onPress={onDismiss} />
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    paddingStart: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.dark,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, marginHorizontal: space.md, marginVertical: space.sm },
});
