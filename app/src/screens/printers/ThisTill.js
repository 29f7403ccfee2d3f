import { name } from '@cloud-pos/core/fields';
import { receiptPrinterOf } from '@cloud-pos/printing/queue/routing';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button, LtrText, Notice, Row, Text } from '../../components';
import { Select, TextField } from '../../components/form';
import { FormSheet } from '../../components/records';
import { canPrint } from '../../services/printing';
import {
  checkBridge,
  chooseReceiptPrinter,
  forgetBridge,
  needsBridge,
  pairBridge,
  SYSTEM_DIALOG,
} from '../../services/printing/setup';
import { usePrinting } from '../../stores/printStore';
import { useTill } from '../../stores/tillStore';
import { colors, radius, space } from '../../styles/tokens';

const CHECK_EVERY_MS = 5000;
const pairingSchema = z.object({ code: name });

const PairingSheet = ({ onClose }) => {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('printers.bridge.title')}
      schema={pairingSchema}
      values={{ code: '' }}
      saveLabel={t('printers.bridge.confirm')}
      onSave={({ code }) => pairBridge(code)}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <Text>{t('printers.bridge.howTo')}</Text>
          <LtrText bold selectable style={styles.command}>
            cloud-pos bridge
          </LtrText>
          <TextField
            control={control}
            name="code"
            label={t('printers.bridge.code')}
            ltr
            placeholder="9123-0000-0000"
          />
        </>
      )}
    </FormSheet>
  );
};

const BridgeState = () => {
  const { t } = useTranslation();
  const [pairing, setPairing] = useState(false);
  const bridge = usePrinting((printing) => printing.settings.bridge);
  const { data: fault } = useQuery({
    queryKey: ['printing', 'bridge', bridge],
    queryFn: checkBridge,
    enabled: bridge !== null,
    refetchInterval: CHECK_EVERY_MS,
    networkMode: 'always',
  });
  const state = bridge ? (fault ?? 'ready') : 'none';
  return (
    <>
      <Notice
        tone={{ none: 'accent', ready: 'success' }[state] ?? 'warning'}
        message={t(`printers.bridge.states.${state}`)}
        style={styles.notice}
      >
        {state !== 'ready' && <Button label={t('printers.bridge.pair')} onPress={() => setPairing(true)} />}
        {bridge && <Button variant="outline" label={t('printers.bridge.forget')} onPress={forgetBridge} />}
      </Notice>
      {pairing && <PairingSheet onClose={() => setPairing(false)} />}
    </>
  );
};

/** What belongs to this device and not to the branch: its print bridge, and where its receipts go. */
export const ThisTill = () => {
  const { t } = useTranslation();
  const printers = useTill((till) => till.menu.printers);
  const { receiptPrinterId } = usePrinting((printing) => printing.settings);
  const receiptPrinters = printers.filter((printer) => printer.role === 'receipt');
  if (printers.length === 0) return null;
  const destination = (printer) => t('printers.receiptsOn', { printer });
  return (
    <Row wrap gap="md" style={styles.bar}>
      {needsBridge && <BridgeState />}
      {canPrint() && receiptPrinters.length > 0 && (
        <View style={styles.choice}>
          <Select
            label={t('printers.receiptsFromHere')}
            value={
              receiptPrinterId === SYSTEM_DIALOG
                ? SYSTEM_DIALOG
                : receiptPrinterOf(printers, receiptPrinterId).id
            }
            options={[
              ...receiptPrinters.map((printer) => ({ value: printer.id, label: destination(printer.name) })),
              { value: SYSTEM_DIALOG, label: destination(t('printers.systemDialog')) },
            ]}
            onChange={chooseReceiptPrinter}
          />
        </View>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.md },
  notice: { flexGrow: 3, flexShrink: 1, flexBasis: 420, paddingVertical: space.xs },
  choice: { flexGrow: 1, flexBasis: 260 },
  command: { padding: space.md, borderRadius: radius.sm, backgroundColor: colors.fill },
});
