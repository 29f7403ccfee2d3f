import { ordersByTable } from '@cloud-pos/core/orders/views';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '../../components/records';
import { useTill } from '../../stores/tillStore';
import { TableForm } from '../tables/TableSheets';
import { listWords } from './listWords';

/** For any branch, and without a till. The table map arranges its own branch's tables. */
export const TableList = ({ branchId }) => {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  const isInUse = useTill(
    ({ orders }) => Boolean(editing?.table) && ordersByTable(Object.values(orders)).has(editing.table.id),
  );
  return (
    <>
      <RecordList
        path="/tables"
        params={{ branchId }}
        icon="grid-outline"
        words={listWords(t, 'tables')}
        minCardWidth={200}
        row={({ label, seats }) => ({
          title: label,
          detail: t('settings.tables.seatCount', { count: seats }),
        })}
        onAdd={() => setEditing({})}
        onOpen={(table) => setEditing({ table })}
      />
      {editing && (
        <TableForm
          branchId={branchId}
          table={editing.table}
          isInUse={isInUse}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
};
