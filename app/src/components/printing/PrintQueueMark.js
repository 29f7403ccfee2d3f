import { useTranslation } from 'react-i18next';
import { openPrintQueueSheet } from '../../services/printing/notices';
import { unsettledJobs, usePrinting } from '../../stores/printStore';
import { Pill } from '../Pill';

/** Stays in the header until everything that failed to print has been settled. */
const PrintQueueMark = () => {
  const { t } = useTranslation();
  const count = usePrinting((printing) => unsettledJobs(printing).length + printing.stranded.length);
  if (count === 0) return null;
  return (
    <Pill
      tone="error"
      icon="print-outline"
      label={String(count)}
      aria-label={t('printing.mark', { number: count })}
      onPress={openPrintQueueSheet}
    />
  );
};

export default PrintQueueMark;
