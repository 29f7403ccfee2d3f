import { printerSchema } from '@cloud-pos/core/records/branches';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { RecordList, useRecord } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';
import { printTestPage } from '../../services/printing/setup';
import { useTill } from '../../stores/tillStore';
import { PrinterFields } from './PrinterFields';
import { ThisTill } from './ThisTill';

const ICONS = { receipt: 'receipt-outline', kitchen: 'restaurant-outline', label: 'pricetag-outline' };
const DEFAULTS = printerSchema.parse({ branchId: 'any', name: 'any', ip: 'any', role: 'receipt' });

/** The form keeps what was typed for another role, in case the role is switched back. */
const forRole = (printer) => ({
  ...printer,
  station: printer.role === 'receipt' ? null : printer.station,
  drawer: printer.role === 'receipt' && printer.drawer,
  buzzer: printer.role === 'kitchen' ? printer.buzzer : 'off',
});

const TestPageButton = ({ printer }) => {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const print = async () => {
    setBusy(true);
    await printTestPage(printer);
    setBusy(false);
  };
  return (
    <Button
      variant="tint"
      icon="print-outline"
      label={t('printers.testPage')}
      loading={busy}
      onPress={print}
    />
  );
};

const PrinterSettings = ({ branchId }) => {
  const { t } = useTranslation();
  const isOwnBranch = useTill((till) => till.menu?.branch.id === branchId);
  const { nameOf } = useLanguage();
  const stations = useRecord(`/branches/${branchId}`).data?.stations ?? [];
  const stationName = (name) => nameOf(stations.find((station) => station.name === name) ?? { name });

  const row = (printer) => ({
    title: printer.name,
    detail: `${printer.ip}:${printer.port}`,
    isDetailLtr: true,
    icon: ICONS[printer.role],
    badges: [
      { label: t(`printers.roles.${printer.role}`), tone: 'accent' },
      printer.role !== 'receipt' && { label: stationName(printer.station) ?? t('printers.otherStations') },
      printer.drawer && { label: t('printers.drawer') },
    ],
    actions: isOwnBranch && <TestPageButton printer={printer} />,
  });

  return (
    <View style={styles.panel}>
      {isOwnBranch && <ThisTill />}
      <RecordList
        path="/printers"
        params={{ branchId }}
        icon="print-outline"
        words={{
          add: t('printers.add'),
          empty: t('printers.empty'),
          emptyHint: t('printers.emptyHint'),
          deleteMessage: t('printers.deleteMessage'),
        }}
        row={row}
        form={{
          schema: printerSchema,
          blank: { ...DEFAULTS, branchId, name: '', ip: '' },
          fields: (form, printer) => (
            <PrinterFields form={form} branchId={branchId} printerId={printer?.id} />
          ),
          toBody: forRole,
        }}
      />
    </View>
  );
};

export default PrinterSettings;

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
