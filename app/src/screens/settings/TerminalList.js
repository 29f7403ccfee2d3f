import { pairingSchema } from '@cloud-pos/core/records/auth';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';
import { RecordList } from '../../components/records';
import { formatDateTime } from '../../services/dates';
import { useSession } from '../../stores/sessionStore';
import { refreshNames } from './refreshNames';

const renameSchema = pairingSchema.pick({ name: true });

export const TerminalList = () => {
  const { t } = useTranslation();
  const ownId = useSession((session) => session.terminal?.id);
  return (
    <RecordList
      path="/terminals"
      icon="tablet-landscape-outline"
      words={{
        empty: t('settings.terminals.empty'),
        emptyHint: t('settings.terminals.emptyHint'),
        delete: t('auth.limit.release'),
        deleteTitle: t('settings.terminals.releaseTitle'),
        deleteMessage: t('auth.limit.releaseWarning'),
      }}
      row={({ id, name, letter, branchName, lastSeenAt }) => ({
        title: name,
        detail: t('auth.limit.lastSeen', { when: formatDateTime(lastSeenAt) }),
        badges: [
          { label: `${branchName} · ${letter}` },
          id === ownId && { tone: 'accent', label: t('settings.terminals.own') },
        ],
      })}
      onSaved={refreshNames}
      form={{
        schema: renameSchema,
        blank: { name: '' },
        // Unpairing does that for this device, once its queue is empty.
        canDelete: ({ id }) => id !== ownId,
        fields: ({ control }) => <TextField control={control} name="name" label={t('auth.pair.name')} />,
      }}
    />
  );
};
