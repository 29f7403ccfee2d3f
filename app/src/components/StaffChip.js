import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../hooks/useLayout';
import { switchLanguage } from '../locales';
import { currentUser, saveSession, useSession } from '../stores/sessionStore';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Pill } from './Pill';
import { Sheet } from './Sheet';

/** Names who is signed in, and opens the staff menu. */
export const StaffChip = ({ dark }) => {
  const { t, i18n } = useTranslation();
  const { isPhone } = useLayout();
  const user = useSession(currentUser);
  const paired = useSession((session) => Boolean(session.terminal));
  const [open, setOpen] = useState(false);
  if (!user) return null;

  const choose = (act) => () => {
    setOpen(false);
    act();
  };
  const icon = paired ? 'lock-closed-outline' : 'person-outline';
  return (
    <>
      {isPhone ? (
        <IconButton
          icon={icon}
          label={user.name}
          color={dark ? 'kitchenText' : 'text'}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Pill icon={icon} label={user.name} dark={dark} onPress={() => setOpen(true)} />
      )}
      <Sheet
        visible={open}
        size="small"
        title={user.name}
        subtitle={t(`common.role.${user.role}`)}
        onClose={() => setOpen(false)}
      >
        <ListRow
          icon={icon}
          label={t(paired ? 'auth.lock' : 'auth.signOut')}
          onPress={choose(() => saveSession({ staff: null, owner: null }))}
        />
        <ListRow
          icon="language-outline"
          label={t('common.otherLanguage')}
          onPress={choose(() => switchLanguage(i18n.language === 'ar' ? 'en' : 'ar'))}
        />
      </Sheet>
    </>
  );
};
