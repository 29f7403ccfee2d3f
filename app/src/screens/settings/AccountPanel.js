import { planHas, PLANS } from '@cloud-pos/core/access';
import { loginSchema, newPassword, pin } from '@cloud-pos/core/records/auth';
import { refuseField } from '@cloud-pos/core/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Badge, Button, Card, Loaded, LtrText, PillRow, Row, Text } from '../../components';
import { PasswordField } from '../../components/form';
import { FormSheet, useRecord } from '../../components/records';
import { useCan } from '../../hooks/useAccess';
import { useLanguage } from '../../hooks/useLanguage';
import { switchLanguage } from '../../locales';
import { resetOwnerPin } from '../../services/session/owner';
import { changeOwnerPassword } from '../../services/session/password';
import { showToast } from '../../services/toasts';
import { space } from '../../styles/tokens';
import { PinField } from '../auth/CredentialFields';

const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
];

const SECRETS = {
  password: { schema: loginSchema.extend({ newPassword }), change: changeOwnerPassword },
  pin: {
    schema: loginSchema.extend({ pin }),
    change: ({ pin: newPin, ...credentials }) => resetOwnerPin(credentials, newPin),
  },
};

const Part = ({ title, children }) => (
  <Card style={styles.part}>
    <Text bold size="large">
      {title}
    </Text>
    {children}
  </Card>
);

const SecretForm = ({ secret, email, onClose }) => {
  const { t } = useTranslation();
  const save = async (values) => {
    try {
      await SECRETS[secret].change(values);
    } catch (error) {
      if (error.code === 'login_wrong')
        refuseField('password', 'password_wrong', 'The current password is wrong.');
      throw error;
    }
    showToast(t('common.saved'));
  };
  return (
    <FormSheet
      size="small"
      title={t(`settings.account.change.${secret}`)}
      schema={SECRETS[secret].schema}
      values={{ email, password: '', newPassword: '', pin: '' }}
      onSave={save}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <PasswordField
            control={control}
            name="password"
            label={t('settings.account.currentPassword')}
            autoComplete="current-password"
          />
          {secret === 'pin' ? (
            <PinField control={control} label={t('auth.owner.newPin')} />
          ) : (
            <PasswordField
              control={control}
              name="newPassword"
              label={t('settings.account.newPassword')}
              hint={t('auth.passwordHint')}
              autoComplete="new-password"
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

const OwnerParts = ({ account: { email, plan, maxTerminals } }) => {
  const { t } = useTranslation();
  const [secret, setSecret] = useState(null);
  const terminals =
    maxTerminals === null
      ? t('settings.account.anyTerminals')
      : t('settings.account.terminals', { count: maxTerminals });
  return (
    <>
      <Part title={t('settings.account.plan', { plan: t(`common.plan.${plan}`) })}>
        <Row wrap>
          <Badge tone="success" icon="checkmark" label={terminals} />
          {PLANS.enterprise.features.map((feature) => {
            const name = t(`settings.account.feature.${feature}`);
            return planHas(plan, feature) ? (
              <Badge key={feature} tone="success" icon="checkmark" label={name} />
            ) : (
              <Badge
                key={feature}
                icon="lock-closed-outline"
                label={t('settings.account.without', { name })}
              />
            );
          })}
        </Row>
        <Text size="caption" color="secondary">
          {t('settings.account.planHint')}
        </Text>
      </Part>
      <Part title={t('settings.account.signIn')}>
        <Row>
          <LtrText color="textSoft">{email}</LtrText>
        </Row>
        <Row wrap>
          {Object.keys(SECRETS).map((name) => (
            <Button
              key={name}
              variant="outline"
              label={t(`settings.account.change.${name}`)}
              onPress={() => setSecret(name)}
            />
          ))}
        </Row>
      </Part>
      {secret && <SecretForm secret={secret} email={email} onClose={() => setSecret(null)} />}
    </>
  );
};

export const AccountPanel = () => {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const isAdmin = useCan('staff.edit');
  const session = useRecord('/session', undefined, { enabled: isAdmin });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.panel}>
      <Part title={t('settings.account.language')}>
        <PillRow options={LANGUAGES} value={language} onChange={switchLanguage} />
      </Part>
      {isAdmin && <Loaded query={session}>{({ account }) => <OwnerParts account={account} />}</Loaded>}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: { maxWidth: 760, padding: space.lg, gap: space.md },
  part: { gap: space.md },
});
