import { DEFAULT_GATEWAY_TIMEOUT_SECONDS, gatewaySchema } from '@cloud-pos/core/records/gateway';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Loaded, LtrText, Notice, Row, Text } from '../../components';
import { IntegerField, PasswordField, TextField } from '../../components/form';
import { useSingleFlight } from '../../components/orders/useSingleFlight';
import { changeRecord, FormSheet, useRecord } from '../../components/records';
import { confirm } from '../../services/confirm';
import { showError } from '../../services/toasts';
import { space } from '../../styles/tokens';

const GatewayForm = ({ gateway, onSave, onClose }) => {
  const { t } = useTranslation();
  const timeoutSeconds = gateway.timeoutSeconds ?? DEFAULT_GATEWAY_TIMEOUT_SECONDS;
  return (
    <FormSheet
      title={t('payment.gateway.title')}
      schema={gatewaySchema}
      values={{ url: gateway.url ?? '', secret: '', timeoutSeconds }}
      onSave={onSave}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <TextField
            ltr
            control={control}
            name="url"
            label={t('payment.gateway.url')}
            hint={t('payment.gateway.urlHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <PasswordField
            control={control}
            name="secret"
            label={t('payment.gateway.secret')}
            hint={gateway.isSet ? t('payment.gateway.secretKept') : t('payment.gateway.secretHint')}
            autoComplete="new-password"
          />
          <IntegerField control={control} name="timeoutSeconds" label={t('payment.gateway.timeout')} />
        </>
      )}
    </FormSheet>
  );
};

const GatewaySettings = ({ branchId }) => {
  const { t } = useTranslation();
  const path = `/branches/${branchId}/gateway`;
  const query = useRecord(path);
  const [isEditing, setIsEditing] = useState(false);
  const [verdict, setVerdict] = useState(null);
  const edit = () => setIsEditing(true);

  const [test, isTesting] = useSingleFlight(() => {
    setVerdict(null);
    return changeRecord('post', `${path}/test`, {}).then(setVerdict, showError);
  });

  const save = async (values) => {
    await changeRecord('put', path, values);
    test();
  };

  const remove = async () => {
    const question = { title: t('payment.gateway.removeTitle'), message: t('payment.gateway.removeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))) return;
    await changeRecord('delete', path).catch(showError);
  };

  const showGateway = ({ isSet, url }) =>
    isSet ? (
      <ScrollView contentContainerStyle={styles.page}>
        <Card style={styles.card}>
          <Text role="heading" bold size="large">
            {t('payment.gateway.title')}
          </Text>
          <Text color="textSoft">{t('payment.gateway.inUse')}</Text>
          <LtrText bold>{url}</LtrText>
          {verdict?.works && <Notice tone="success" message={t('payment.gateway.works')} />}
          {verdict?.problem && (
            <Notice tone="error" message={t(`payment.gateway.problem.${verdict.problem}`)} />
          )}
          <Row wrap>
            <Button label={t('payment.gateway.test')} loading={isTesting} onPress={test} />
            <Button variant="outline" label={t('common.edit')} onPress={edit} />
            <Button variant="dangerText" label={t('common.remove')} onPress={remove} />
          </Row>
        </Card>
      </ScrollView>
    ) : (
      <EmptyState
        icon="card-outline"
        title={t('payment.gateway.none')}
        message={t('payment.gateway.noneHint')}
        action={{ label: t('payment.gateway.connect'), icon: 'add', onPress: edit }}
      />
    );

  return (
    <>
      <Loaded query={query}>{showGateway}</Loaded>
      {isEditing && <GatewayForm gateway={query.data} onSave={save} onClose={() => setIsEditing(false)} />}
    </>
  );
};

export default GatewaySettings;

const styles = StyleSheet.create({
  page: { padding: space.lg },
  card: { maxWidth: 640, gap: space.md },
});
