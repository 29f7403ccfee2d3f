import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorText } from '../services/toasts';
import { grounds } from '../styles/palette';
import { colors, radius, space } from '../styles/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` is a Button's props. */
export const EmptyState = ({ icon, title, message, action, dark, children }) => (
  <View style={styles.state}>
    <View style={[styles.disc, grounds[dark ? 'kitchenSurface' : 'accentTint']]}>
      <Icon name={icon} size={32} color={dark ? 'kitchenAccent' : 'accent'} />
    </View>
    <Text bold size="large" align="center" color={dark ? 'kitchenText' : 'text'} style={styles.words}>
      {title}
    </Text>
    {message ? (
      <Text align="center" color={dark ? 'kitchenMuted' : 'secondary'} style={styles.words}>
        {message}
      </Text>
    ) : null}
    {action && <Button {...action} style={styles.action} />}
    {children}
  </View>
);

export const LoadingState = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </View>
  );
};

export const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error?.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={onRetry && { label: t('common.retry'), variant: 'outline', icon: 'refresh', onPress: onRetry }}
    />
  );
};

/** Draws `children(data)` once a react-query result has data, and its loading or error state before that. */
export const Loaded = ({ query, children }) => {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
};

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xl },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radius.round,
  },
  words: { maxWidth: 420 },
  action: { marginTop: space.lg },
});
