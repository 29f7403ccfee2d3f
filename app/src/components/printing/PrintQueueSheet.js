import { orderLabel } from '@cloud-pos/core/orders/views';
import { useTranslation } from 'react-i18next';
import { hasReceiptPrinter } from '../../services/printing';
import { heldReason } from '../../services/printing/notices';
import { dismissStranded, printStranded } from '../../services/printing/queueActions';
import { unsettledJobs, usePrinting } from '../../stores/printStore';
import { useTill } from '../../stores/tillStore';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Column, Row } from '../Row';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';
import { Text } from '../Text';
import { JobGroup } from './JobGroup';
import { PaperRow, PaperRows } from './PaperRow';

function groupJobs(printing) {
  const groups = new Map();
  for (const job of unsettledJobs(printing)) {
    const { printerId } = job;
    const reason = job.state === 'held' ? heldReason(job.cause) : 'fault';
    // Whether it came out is a question about one piece of paper.
    const key = reason === 'uncertain' ? job.id : `${printerId}:${reason}`;
    if (!groups.has(key)) groups.set(key, { printerId, reason, cause: printing.faults[printerId], jobs: [] });
    groups.get(key).jobs.push(job);
  }
  return [...groups];
}

const StrandedTickets = ({ cause, tickets }) => {
  const { t } = useTranslation();
  if (tickets.length === 0) return null;
  return (
    <Card>
      <Column gap="md">
        <Text bold size="large">
          {t('printing.stranded.title')}
        </Text>
        <Notice tone="warning" message={t(`printing.stranded.${cause}`)} />
        <PaperRows
          papers={tickets}
          renderRow={({ order, ticket, parts }) => (
            <PaperRow
              key={ticket.id}
              kind={ticket.kind === 'cancel' ? 'cancel' : 'ticket'}
              label={orderLabel(order)}
              table={order.table}
              lines={parts.flatMap((part) => part.lines)}
              at={ticket.sentAt}
            />
          )}
        />
        <Row wrap>
          <Button
            icon="print-outline"
            label={
              hasReceiptPrinter()
                ? t('printing.stranded.onReceiptPrinter')
                : t('printing.stranded.withDialog')
            }
            onPress={() => printStranded(tickets)}
          />
          <Button
            variant="outline"
            label={t('printing.stranded.told')}
            onPress={() => dismissStranded(tickets)}
          />
        </Row>
      </Column>
    </Card>
  );
};

export const PrintQueueSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const printing = usePrinting();
  const printers = useTill((till) => till.menu?.printers) ?? [];
  const groups = groupJobs(printing);
  const isSettled = groups.length + printing.stranded.length === 0;
  return (
    <Sheet title={t('printing.title')} onClose={onClose}>
      {['offline', 'no_printer'].map((cause) => (
        <StrandedTickets
          key={cause}
          cause={cause}
          tickets={printing.stranded.filter((entry) => entry.cause === cause)}
        />
      ))}
      {groups.map(([key, group]) => (
        <JobGroup key={key} printers={printers} {...group} />
      ))}
      {isSettled && (
        <EmptyState
          icon={printing.jobs.length ? 'print-outline' : 'checkmark-circle-outline'}
          title={printing.jobs.length ? t('printing.inProgress') : t('printing.allSettled')}
        />
      )}
    </Sheet>
  );
};
