import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Notice, Sheet } from '../../components';
import { joinParts } from '../../components/orders/orderText';
import { useRecord } from '../../components/records';
import { formatDateTime } from '../../services/dates';
import { ClosingSheet, printSession } from './CashForms';
import { DrawerFigures } from './DrawerFigures';

export const sessionTimes = ({ openedAt, staffName, closedAt, closerName }, t) =>
  [
    joinParts([t('cash.openedAt', { when: formatDateTime(openedAt) }), staffName]),
    closedAt && joinParts([t('cash.closedAt', { when: formatDateTime(closedAt) }), closerName]),
  ]
    .filter(Boolean)
    .join('\n');

/** Any session's summary. `listed` stands in for the title while it loads. */
export const SessionSheet = ({ listed, onClose }) => {
  const { t } = useTranslation();
  const query = useRecord(`/cash-sessions/${listed.id}`);
  const session = query.data;
  const [isClosing, setClosing] = useState(false);
  const footer = session && (
    <>
      {session.status === 'open' && (
        <Button variant="outline" label={t('cash.close')} onPress={() => setClosing(true)} />
      )}
      <Button icon="print-outline" label={t('cash.print')} onPress={() => printSession(session)} />
    </>
  );
  return (
    <Sheet
      size="large"
      title={listed.terminalName}
      subtitle={sessionTimes(session ?? listed, t)}
      footer={footer}
      onClose={onClose}
    >
      {session?.note ? <Notice message={session.note} /> : null}
      <Loaded query={query}>{() => <DrawerFigures session={session} />}</Loaded>
      {isClosing && <ClosingSheet session={session} onClose={() => setClosing(false)} />}
    </Sheet>
  );
};
