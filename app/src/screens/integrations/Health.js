import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LtrText, Text } from '../../components';
import { formatDateTime } from '../../services/dates';

export const isFailing = ({ lastErrorAt, lastSuccessAt }) => lastErrorAt > lastSuccessAt;

/** An integration's last success and last error. The server's own words are kept, for whoever mends the other end. */
export const Health = ({ status }) => {
  const { t } = useTranslation();
  const { lastSuccessAt, lastErrorAt, lastError } = status;
  return (
    <View style={styles.health}>
      <Text size="caption" color="textSoft">
        {lastSuccessAt
          ? t('integrations.lastSuccess', { time: formatDateTime(lastSuccessAt) })
          : t('integrations.noSuccess')}
      </Text>
      {lastError && (
        <>
          <Text size="caption" color={isFailing(status) ? 'errorStrong' : 'textSoft'}>
            {t('integrations.lastError', {
              time: formatDateTime(lastErrorAt),
              cause: t([
                `integrations.problem.${lastError.code}`,
                `errors.${lastError.code}`,
                'errors.unexpected',
              ]),
            })}
          </Text>
          <LtrText selectable size="caption" color="secondary">
            {lastError.message}
          </LtrText>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ health: { width: '100%', alignItems: 'flex-start' } });
