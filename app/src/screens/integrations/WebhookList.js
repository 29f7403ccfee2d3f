import { WEBHOOK_SOURCES, webhookSchema } from '@cloud-pos/core/records/integrations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components';
import { ChoiceField, TextField } from '../../components/form';
import { changeRecord, RecordList } from '../../components/records';
import { assetUrl } from '../../services/api';
import { confirm } from '../../services/confirm';
import { showError } from '../../services/toasts';
import { Health, isFailing } from './Health';
import { SecretSheet } from './SecretSheet';

const WebhookSheet = ({ webhook, onChange }) => {
  const { t } = useTranslation();
  const path = `/webhooks/${webhook.id}`;
  const afterAsking = (action, change) => async () => {
    const agreed = await confirm({
      title: t(`integrations.webhook.ask.${action}`, { name: webhook.name }),
      message: t(`integrations.webhook.warn.${action}`),
      confirmLabel: t(`integrations.webhook.do.${action}`),
      destructive: action !== 'rotate',
    });
    if (agreed) await change().then(onChange, showError);
  };
  const actions = {
    rotate: () => changeRecord('post', `${path}/secret`, {}),
    revoke: () => changeRecord('post', `${path}/secret`, { endOldSecret: true }),
    remove: () => changeRecord('delete', path).then(() => null),
  };
  const values = {
    [t('integrations.webhook.url')]: assetUrl(webhook.path),
    ...(webhook.secret && { [t('integrations.webhook.secret')]: webhook.secret }),
  };
  return (
    <SecretSheet
      title={webhook.name}
      values={values}
      isShownOnce={Boolean(webhook.secret)}
      onClose={() => onChange(null)}
    >
      {!webhook.secret && (
        <Row wrap>
          {Object.entries(actions).map(([action, change]) => (
            <Button
              key={action}
              variant={action === 'remove' ? 'dangerText' : 'outline'}
              label={t(`integrations.webhook.do.${action}`)}
              onPress={afterAsking(action, change)}
            />
          ))}
        </Row>
      )}
    </SecretSheet>
  );
};

export const WebhookList = () => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const sources = WEBHOOK_SOURCES.map((value) => ({ value, label: t(`common.source.${value}`) }));
  return (
    <>
      <RecordList
        path="/webhooks"
        icon="enter-outline"
        minCardWidth={400}
        words={{
          add: t('integrations.webhook.add'),
          empty: t('integrations.webhook.empty'),
          emptyHint: t('integrations.webhook.emptyHint'),
        }}
        row={(webhook) => ({
          title: webhook.name,
          detail: t(`common.source.${webhook.source}`),
          badges: [isFailing(webhook) && { label: t('integrations.failing'), tone: 'error' }],
          actions: <Health status={webhook} />,
        })}
        form={{
          schema: webhookSchema,
          blank: { name: '', source: 'aggregator' },
          fields: ({ control }) => (
            <>
              <TextField control={control} name="name" label={t('common.name')} />
              <ChoiceField
                control={control}
                name="source"
                label={t('integrations.webhook.source')}
                options={sources}
              />
            </>
          ),
        }}
        onOpen={setOpened}
        onSaved={setOpened}
      />
      {opened && <WebhookSheet webhook={opened} onChange={setOpened} />}
    </>
  );
};
