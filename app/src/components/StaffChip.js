import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { toggleLanguage } from '../locales';
import { signOut } from '../services/session/staff';
import { currentUser, saveSession, useSession } from '../stores/sessionStore';
import { space } from '../styles/tokens';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { Pill } from './Pill';
import { Sheet } from './Sheet';
import { Text } from './Text';

const StaffMenu = ({ user, paired, onClose }) => {
  const { t } = useTranslation();
  const choose = (act) => () => {
    onClose();
    act();
  };
  const startPairing = () => saveSession({ owner: { ...user, inBackOffice: false } });
  return (
    <Sheet
      size="small"
      title={user.name}
      subtitle={t(`common.role.${user.role}`)}
      onClose={onClose}
      style={styles.menu}
    >
      {!user.token && <Notice tone="warning" message={t('auth.signedInOffline')} />}
      {paired && <ListRow icon="lock-closed-outline" label={t('auth.lock')} onPress={choose(signOut)} />}
      {!paired && (
        <ListRow
          icon="tablet-landscape-outline"
          label={t('auth.pair.title')}
          onPress={choose(startPairing)}
        />
      )}
      <ListRow icon="language-outline" label={t('common.otherLanguage')} onPress={choose(toggleLanguage)} />
      {!paired && <ListRow icon="log-out-outline" label={t('auth.signOut')} onPress={choose(signOut)} />}
      <Text size="small" color="secondary" align="center">
        {`${t('auth.productName')} ${Constants.expoConfig.version}`}
      </Text>
    </Sheet>
  );
};

/** Names who is signed in, and opens the staff menu. */
export const StaffChip = ({ dark }) => {
  const { isWide } = useLayout();
  const user = useSession(currentUser);
  const paired = useSession((session) => Boolean(session.terminal));
  const [open, setOpen] = useState(false);
  if (!user) return null;

  const chip = {
    icon: paired ? 'lock-closed-outline' : 'person-outline',
    label: user.name,
    onPress: () => setOpen(true),
  };
  return (
    <>
      {isWide ? (
        <Pill {...chip} dark={dark} style={styles.chip} />
      ) : (
        <IconButton {...chip} color={dark ? 'kitchenText' : 'text'} />
      )}
      {open && <StaffMenu user={user} paired={paired} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  chip: { maxWidth: 200 },
  menu: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.sm },
});
