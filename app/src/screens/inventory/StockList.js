import { stockItemSchema } from '@cloud-pos/core/records/branches';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, LtrText, Text } from '../../components';
import { DecimalField, TextField } from '../../components/form';
import { joinParts } from '../../components/orders/orderText';
import { FieldRow, NameFields, RecordList } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';
import ErpStatus from '../integrations/ErpStatus';
import { MovementsSheet } from './MovementsSheet';
import { StockEntrySheet } from './StockEntrySheet';
import { useLiveLevels } from './useLiveLevels';

const ENTRY_KINDS = ['receive', 'adjust', 'waste'];

const StockFields = ({ control }) => {
  const { t } = useTranslation();
  return (
    <>
      <NameFields control={control} />
      <FieldRow>
        <TextField control={control} name="unit" label={t('inventory.unit')} hint={t('inventory.unitHint')} />
        <DecimalField
          control={control}
          name="reorderLevel"
          maxDecimals={3}
          label={t('inventory.reorderLevel')}
          hint={t('inventory.reorderHint')}
        />
      </FieldRow>
      <TextField ltr nullable control={control} name="erpCode" label={t('inventory.erpCode')} />
    </>
  );
};

const StockList = ({ branchId }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const [entering, setEntering] = useState(null);
  const [viewing, setViewing] = useState(null);
  useLiveLevels(branchId);

  const row = (item) => ({
    title: nameOf(item),
    detail: joinParts([t('inventory.reorderAt', { level: item.reorderLevel }), item.erpCode]),
    end: (
      <View style={styles.level}>
        <LtrText bold size="title" color={item.low ? 'errorStrong' : 'text'}>
          {item.onHand.replace('-', '−')}
        </LtrText>
        <Text size="small" color="secondary">
          {item.unit}
        </Text>
      </View>
    ),
    badges: [item.low && { label: t('inventory.low'), tone: 'warning', icon: 'warning-outline' }],
    actions: ENTRY_KINDS.map((kind) => (
      <Button
        key={kind}
        variant={kind === 'receive' ? 'tint' : 'outline'}
        label={t(`inventory.enter.${kind}`)}
        onPress={() => setEntering({ item, kind })}
        style={styles.action}
      />
    )),
  });

  const editViewed = () => {
    setViewing(null);
    viewing.edit();
  };

  return (
    <>
      <ErpStatus />
      <RecordList
        path="/stock-items"
        params={{ branchId }}
        icon="cube-outline"
        words={{
          add: t('inventory.add'),
          empty: t('inventory.empty'),
          emptyHint: t('inventory.emptyHint'),
          search: t('inventory.search'),
        }}
        row={row}
        onOpen={(item, edit) => setViewing({ item, edit })}
        form={{
          schema: stockItemSchema,
          blank: { branchId, name: '', nameAr: null, unit: '', reorderLevel: '0', erpCode: null },
          fields: ({ control }) => <StockFields control={control} />,
        }}
      />
      {entering && <StockEntrySheet {...entering} onClose={() => setEntering(null)} />}
      {viewing && <MovementsSheet item={viewing.item} onEdit={editViewed} onClose={() => setViewing(null)} />}
    </>
  );
};

export default StockList;

const styles = StyleSheet.create({
  level: { alignItems: 'flex-end' },
  action: { flexGrow: 1 },
});
