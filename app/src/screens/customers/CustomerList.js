import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components';
import { RecordList } from '../../components/records';
import { CustomerProfile } from './CustomerProfile';
import { customerRecord } from './customerRecord';

const CustomerList = () => {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  return (
    <Screen header={<TabHeader title={t('common.tab.Customers')} />}>
      <RecordList
        {...customerRecord(t)}
        icon="person-outline"
        minCardWidth={280}
        row={({ name, phone }) => ({ title: name, detail: phone, isDetailLtr: true })}
        onOpen={setOpened}
        onSaved={setOpened}
      />
      {opened && <CustomerProfile listed={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
};

export default CustomerList;
