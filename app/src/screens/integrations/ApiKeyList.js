import { API_KEY_ACCESS, apiKeySchema } from '@cloud-pos/core/records/integrations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { ChoiceField, PasswordField, TextField } from '../../components/form';
import { changeRecord, RecordList } from '../../components/records';
import { confirm } from '../../services/confirm';
import { formatDateTime } from '../../services/dates';
import { showError } from '../../services/toasts';
import { SecretSheet } from './SecretSheet';

export const ApiKeyList = () => {
  const { t } = useTranslation();
  const [made, setMade] = useState(null);
  const accessOptions = API_KEY_ACCESS.map((value) => ({
    value,
    label: t(`integrations.key.access.${value}`),
  }));

  async function revoke({ id, name }) {
    const question = {
      title: t('integrations.key.revokeTitle', { name }),
      message: t('integrations.key.revokeMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('integrations.key.revoke'), destructive: true })))
      return;
    await changeRecord('delete', `/api-keys/${id}`).catch(showError);
  }

  return (
    <>
      <RecordList
        path="/api-keys"
        icon="key-outline"
        words={{
          add: t('integrations.key.add'),
          empty: t('integrations.key.empty'),
          emptyHint: t('integrations.key.emptyHint'),
        }}
        row={(key) => ({
          title: key.name,
          detail:
            key.usedAt > key.createdAt
              ? t('integrations.key.used', { time: formatDateTime(key.usedAt) })
              : t('integrations.key.made', { time: formatDateTime(key.createdAt) }),
          badges: [
            {
              label: t(`integrations.key.access.${key.access}`),
              tone: key.access === 'write' ? 'warning' : 'neutral',
            },
            { label: t('integrations.key.endsIn', { characters: key.lastCharacters }) },
          ],
          onPress: undefined,
          actions: (
            <Button variant="dangerText" label={t('integrations.key.revoke')} onPress={() => revoke(key)} />
          ),
        })}
        form={{
          schema: apiKeySchema,
          blank: { name: '', access: 'read', password: '' },
          fields: ({ control }) => (
            <>
              <TextField control={control} name="name" label={t('common.name')} />
              <ChoiceField
                control={control}
                name="access"
                label={t('integrations.key.may')}
                options={accessOptions}
              />
              <PasswordField
                control={control}
                name="password"
                label={t('integrations.key.password')}
                autoComplete="current-password"
              />
            </>
          ),
        }}
        onSaved={setMade}
      />
      {made?.secret && (
        <SecretSheet
          isShownOnce
          title={made.name}
          values={{ [t('integrations.key.value')]: made.secret }}
          onClose={() => setMade(null)}
        />
      )}
    </>
  );
};
