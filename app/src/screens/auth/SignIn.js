import { loginSchema, signupSchema } from '@cloud-pos/core/records/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { submitWith, TextField, useZodForm } from '../../components/form';
import { useBackButton } from '../../hooks/useBackButton';
import { ASKS_FOR_SERVER, serverUrl } from '../../services/serverUrl';
import { signIn, signUp } from '../../services/session/owner';
import { AuthPage } from './AuthPage';
import { CredentialFields } from './CredentialFields';
import { Highlights } from './Highlights';
import { ServerChoice } from './ServerChoice';

const SignIn = () => {
  const { t } = useTranslation();
  const [isNew, setIsNew] = useState(false);
  const [choosingServer, setChoosingServer] = useState(ASKS_FOR_SERVER && !serverUrl());
  const form = useZodForm(isNew ? signupSchema : loginSchema, { businessName: '', email: '', password: '' });
  const submit = submitWith(form, isNew ? signUp : signIn);
  const switchMode = () => {
    form.clearErrors();
    setIsNew(!isNew);
  };
  useBackButton(isNew && switchMode);

  if (choosingServer) return <ServerChoice onDone={() => setChoosingServer(false)} />;
  return (
    <AuthPage
      aside={<Highlights />}
      title={t(isNew ? 'auth.signUpTitle' : 'auth.signIn')}
      subtitle={isNew ? undefined : t('auth.signInHint')}
    >
      {isNew && (
        <TextField
          control={form.control}
          name="businessName"
          label={t('auth.businessName')}
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <CredentialFields form={form} isNew={isNew} onSubmit={submit} />
      <Button
        size="medium"
        label={t(isNew ? 'auth.signUp' : 'auth.signIn')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button variant="text" label={t(isNew ? 'auth.haveAccount' : 'auth.newHere')} onPress={switchMode} />
      {ASKS_FOR_SERVER && (
        <Button
          variant="outline"
          icon="server-outline"
          label={serverUrl()}
          onPress={() => setChoosingServer(true)}
        />
      )}
    </AuthPage>
  );
};

export default SignIn;
