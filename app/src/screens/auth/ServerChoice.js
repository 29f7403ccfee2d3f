import { text } from '@cloud-pos/core/fields';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '../../components';
import { submitWith, TextField, useZodForm } from '../../components/form';
import { useBackButton } from '../../hooks/useBackButton';
import { serverUrl } from '../../services/serverUrl';
import { chooseServer } from '../../services/session/server';
import { AuthPage } from './AuthPage';
import { Highlights } from './Highlights';

const schema = z.object({ serverAddress: text(200).min(1, 'required') });

export const ServerChoice = ({ onDone }) => {
  const { t } = useTranslation();
  const form = useZodForm(schema, { serverAddress: serverUrl() });
  const submit = submitWith(form, ({ serverAddress }) => chooseServer(serverAddress).then(onDone));
  useBackButton(serverUrl() && onDone);
  return (
    <AuthPage aside={<Highlights />} title={t('auth.server.title')}>
      <TextField
        ltr
        control={form.control}
        name="serverAddress"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button
        size="medium"
        label={t('common.continue')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      {serverUrl() ? <Button variant="text" label={t('common.cancel')} onPress={onDone} /> : null}
    </AuthPage>
  );
};
