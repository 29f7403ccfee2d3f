import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Header, IconButton, Screen, Text } from '../../components';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { PinPad } from '../../components/PinPad';
import { useLayout } from '../../hooks/useLayout';
import { signInWithPin } from '../../services/session/staff';
import { useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';
import { radius, space } from '../../styles/tokens';
import { LostPairing } from './LostPairing';
import { OwnerSheet } from './OwnerSheet';

const PinEntry = () => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const terminal = useSession((session) => session.terminal);
  const released = useTill((till) => till.released);
  const unknown = useTill((till) => till.problem === 'unauthorized');
  const [ownerOpen, setOwnerOpen] = useState(false);

  const owner = { icon: 'key-outline', label: t('auth.owner.title'), onPress: () => setOwnerOpen(true) };
  const header = (
    <Header title={terminal?.branchName} subtitle={terminal?.name}>
      {isPhone ? <IconButton {...owner} /> : <Button variant="text" {...owner} />}
      <LanguageSwitch />
    </Header>
  );
  return (
    <Screen scroll header={header} style={styles.page}>
      {(released || unknown) && <LostPairing canUpload={released} />}
      {!released && (
        <Card style={styles.card}>
          <Text role="heading" bold size="heading" align="center">
            {t('auth.enterPin')}
          </Text>
          <PinPad submitLabel={t('auth.signIn')} onPin={signInWithPin} />
        </Card>
      )}
      {ownerOpen && <OwnerSheet onClose={() => setOwnerOpen(false)} />}
    </Screen>
  );
};

export default PinEntry;

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', paddingVertical: space.sm },
  card: { width: '100%', maxWidth: 380, padding: space.xl, gap: space.sm, borderRadius: radius.lg },
});
