import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faultText, printerName } from '../../services/printing/notices';
import { discardJobs, releaseJobs, retryPrinter } from '../../services/printing/queueActions';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Column, Row } from '../Row';
import { PaperRow, PaperRows } from './PaperRow';

const describe = ({ document, since }) => ({
  kind: document.ticket?.kind === 'cancel' ? 'cancel' : document.kind,
  label: document.label,
  table: document.order?.table,
  lines: document.lines ?? document.runs?.map((run) => run.line),
  at: document.ticket?.sentAt ?? since,
});

const canTake = (printer, jobs) =>
  printer.role !== 'label' || jobs.every((job) => job.document.kind === 'labels');

/** One printer's jobs that are stuck for one `reason`: 'fault', 'old', 'uncertain' or 'unprintable'. */
export const JobGroup = ({ printerId, printers, reason, cause, jobs }) => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [discarding, setDiscarding] = useState(null);
  const printer = printers.find(({ id }) => id === printerId);
  const others = printers.filter((other) => other !== printer && canTake(other, jobs));
  const heldText = () => t(`printing.advice.${reason}`, { printer: printerName(printer) });
  const discard = () => {
    discardJobs(discarding);
    setDiscarding(null);
  };

  return (
    <Card>
      <Column gap="md">
        <Notice
          tone={reason === 'fault' ? 'error' : 'warning'}
          message={
            reason === 'fault' ? `${faultText(printer, cause)} ${t('printing.keepsTrying')}` : heldText()
          }
        />
        <PaperRows
          papers={discarding ?? jobs}
          renderRow={(job) => (
            <PaperRow key={job.id} {...describe(job)}>
              {jobs.length > 1 && !discarding && (
                <IconButton
                  icon="trash-outline"
                  color="secondary"
                  label={t('printing.discardOne')}
                  onPress={() => setDiscarding([job])}
                />
              )}
            </PaperRow>
          )}
        />
        {discarding ? (
          <Row wrap>
            <Button variant="danger" label={t('printing.discardForGood')} onPress={discard} />
            <Button variant="outline" label={t('printing.keep')} onPress={() => setDiscarding(null)} />
          </Row>
        ) : (
          <Row wrap>
            <Button
              icon={reason === 'fault' ? 'refresh' : 'print-outline'}
              label={reason === 'fault' ? t('common.retry') : t(`printing.release.${reason}`)}
              onPress={() => (reason === 'fault' ? retryPrinter(printerId) : releaseJobs(jobs))}
            />
            {others.length > 0 && (
              <Button
                variant="outline"
                label={t('printing.otherPrinter')}
                onPress={() => setChoosing(!choosing)}
              />
            )}
            <Button variant="dangerText" label={t('printing.discard')} onPress={() => setDiscarding(jobs)} />
          </Row>
        )}
        {choosing &&
          !discarding &&
          others.map((other) => (
            <ListRow
              key={other.id}
              icon="print-outline"
              label={t('printing.sendTo', { printer: other.name })}
              onPress={() => releaseJobs(jobs, other.id)}
            />
          ))}
      </Column>
    </Card>
  );
};
