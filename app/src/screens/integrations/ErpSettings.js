import { erpSchema } from '@cloud-pos/core/records/integrations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Loaded, LtrText, Row } from '../../components';
import { PasswordField, TextField } from '../../components/form';
import { changeRecord, FormSheet } from '../../components/records';
import { confirm } from '../../services/confirm';
import { showError } from '../../services/toasts';
import { space } from '../../styles/tokens';
import { ErpProgress, useErp } from './ErpStatus';

const ErpForm = ({ erp, onClose }) => {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('integrations.erp.connect')}
      schema={erpSchema}
      values={{ url: erp.url ?? '', secret: '' }}
      onSave={(values) => changeRecord('put', '/erp', values)}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <TextField
            ltr
            control={control}
            name="url"
            label={t('integrations.erp.url')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <PasswordField
            control={control}
            name="secret"
            label={t('integrations.erp.secret')}
            hint={erp.isSet ? t('payment.gateway.secretKept') : undefined}
            autoComplete="new-password"
          />
        </>
      )}
    </FormSheet>
  );
};

export const ErpSettings = () => {
  const { t } = useTranslation();
  const query = useErp();
  const [isEditing, setEditing] = useState(false);
  const edit = () => setEditing(true);

  async function disconnect() {
    const question = {
      title: t('integrations.erp.removeTitle'),
      message: t('integrations.erp.removeMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))) return;
    await changeRecord('delete', '/erp').catch(showError);
  }

  const show = (erp) =>
    erp.isSet ? (
      <ScrollView contentContainerStyle={styles.page}>
        <Card style={styles.card}>
          <LtrText bold>{erp.url}</LtrText>
          <ErpProgress erp={erp} />
          <Row wrap>
            <Button variant="outline" label={t('common.edit')} onPress={edit} />
            <Button variant="dangerText" label={t('common.remove')} onPress={disconnect} />
          </Row>
        </Card>
      </ScrollView>
    ) : (
      <EmptyState
        icon="sync"
        title={t('integrations.erp.empty')}
        message={t('integrations.erp.emptyHint')}
        action={{ label: t('integrations.erp.connect'), icon: 'add', onPress: edit }}
      />
    );

  return (
    <>
      <Loaded query={query}>{show}</Loaded>
      {isEditing && <ErpForm erp={query.data} onClose={() => setEditing(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  page: { padding: space.lg },
  card: { maxWidth: 640, gap: space.md },
});
