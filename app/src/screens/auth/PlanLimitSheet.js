import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Notice, Row, Sheet, Text } from '../../components';
import { confirm } from '../../services/confirm';
import { formatDateTime } from '../../services/dates';

export const PlanLimitSheet = ({
  limit: { plan, maxTerminals, terminals },
  onRelease,
  onBackOffice,
  onClose,
}) => {
  const { t } = useTranslation();
  const release = async ({ id, name }) => {
    const question = {
      title: t('auth.limit.releaseTitle', { name }),
      message: t('auth.limit.releaseWarning'),
      confirmLabel: t('auth.limit.releaseAndPair'),
      destructive: true,
    };
    if (await confirm(question)) await onRelease(id);
  };
  return (
    <Sheet
      title={t('auth.limit.title')}
      onClose={onClose}
      footer={<Button variant="outline" label={t('auth.pair.backOffice')} onPress={onBackOffice} />}
    >
      <Notice
        tone="error"
        message={t('auth.limit.message', { plan: t(`common.plan.${plan}`), count: maxTerminals })}
      />
      {terminals.map((terminal) => (
        <Row key={terminal.id} gap="md">
          <Icon name="tablet-landscape-outline" size={24} color="secondary" />
          <View style={styles.words}>
            <Text bold>{`${terminal.name} · ${terminal.branchName}`}</Text>
            <Text size="caption" color="secondary">
              {t('auth.limit.lastSeen', { when: formatDateTime(terminal.lastSeenAt) })}
            </Text>
          </View>
          <Button variant="outline" label={t('auth.limit.release')} onPress={() => release(terminal)} />
        </Row>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
});
