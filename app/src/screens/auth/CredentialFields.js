import { useTranslation } from 'react-i18next';
import { PasswordField, TextField } from '../../components/form';

export const CredentialFields = ({ form, isNew, onSubmit }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        ltr
        control={form.control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={isNew ? t('auth.passwordHint') : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
};

export const PinField = (props) => {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="pin"
      inputMode="numeric"
      maxLength={6}
      autoComplete="off"
      hint={t('auth.pinHint')}
      {...props}
    />
  );
};
