import { useTranslation } from 'react-i18next';
import { PinPad } from './PinPad';
import { Sheet } from './Sheet';

export const ApprovalSheet = ({ action, onPin, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      size="small"
      title={t('auth.approval.title')}
      subtitle={t(`auth.approval.reason.${action}`)}
      onClose={onClose}
    >
      <PinPad submitLabel={t('auth.approval.approve')} onPin={onPin} />
    </Sheet>
  );
};
