import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components';
import { ConflictNotes } from '../../../components/orders/ConflictNotes';
import { useTill } from '../../../stores/tillStore';
import { useEditor } from '../editorSession';

export const ConflictsSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { orderId } = useEditor();
  const order = useTill((till) => till.orders[orderId]);
  return (
    <Sheet title={t('editor.conflicts.title')} subtitle={t('editor.conflicts.hint')} onClose={onClose}>
      {order && <ConflictNotes order={order} />}
    </Sheet>
  );
};
