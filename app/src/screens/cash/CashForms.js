import { cashMoveSchema, closeSessionSchema, openSessionSchema } from '@cloud-pos/core/records/cash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Amount, Column, Notice, Row, Text } from '../../components';
import { AmountField, ChoiceField, TextField } from '../../components/form';
import { FormSheet, refreshRecords } from '../../components/records';
import { hasReceiptPrinter, openDrawer, printCashSummary } from '../../services/printing';
import { useTill } from '../../stores/tillStore';
import { varianceColor } from './DrawerFigures';
import { closeWithCount, isOnThisTill, moveCash, openTillSession } from '../../hooks/useTillSession';

export const printSession = (session) => printCashSummary({ ...session, branch: { id: session.branchId } });

export const OpeningSheet = ({ currency, onClose }) => {
  const { t } = useTranslation();
  return (
    <FormSheet
      size="small"
      title={t('cash.open')}
      schema={openSessionSchema}
      values={{ openingFloat: null }}
      onSave={(values) => openTillSession(values, currency)}
      onClose={onClose}
    >
      {({ control }) => (
        <AmountField
          autoFocus
          control={control}
          name="openingFloat"
          currency={currency}
          label={t('cash.figure.openingFloat')}
          hint={t('cash.floatHint')}
        />
      )}
    </FormSheet>
  );
};

const MoveFields = ({ form: { control, setValue }, baseCurrency }) => {
  const { t } = useTranslation();
  const rates = useTill((till) => till.menu.rates);
  const currency = useWatch({ control, name: 'currency' });
  const options = [baseCurrency, ...rates.map((rate) => rate.currency)].map((value) => ({
    value,
    label: value,
    // The same minor units would be another amount in this currency.
    onPress() {
      if (value !== currency) setValue('amount', null);
      setValue('currency', value);
    },
  }));
  return (
    <>
      {rates.length > 0 && (
        <ChoiceField control={control} name="currency" label={t('cash.currency')} options={options} />
      )}
      <AmountField autoFocus control={control} name="amount" currency={currency} label={t('cash.amount')} />
      <TextField control={control} name="reason" label={t('cash.reason')} />
    </>
  );
};

/** `kind` is payIn or payOut. */
export const MoveSheet = ({ session, kind, onClose }) => {
  const { t } = useTranslation();
  const save = async (move) => {
    await moveCash(session, move);
    openDrawer();
  };
  return (
    <FormSheet
      size="small"
      title={t(`cash.move.${kind}`)}
      schema={cashMoveSchema}
      values={{ kind, amount: null, currency: session.currency, reason: '' }}
      onSave={save}
      onClose={onClose}
    >
      {(form) => <MoveFields form={form} baseCurrency={session.currency} />}
    </FormSheet>
  );
};

const CountField = ({ control, name, drawer: { currency, expected } }) => {
  const { t } = useTranslation();
  const counted = useWatch({ control, name });
  const variance = counted - expected;
  return (
    <Column gap="xs">
      <AmountField
        control={control}
        name={name}
        currency={currency}
        label={t('cash.countedIn', { currency })}
      />
      <Row spread>
        <Row>
          <Text size="caption" color="secondary">
            {t('cash.figure.expected')}
          </Text>
          <Amount size="caption" value={expected} currency={currency} />
        </Row>
        {Number.isInteger(counted) && (
          <Row>
            <Text size="caption" color="secondary">
              {t('cash.figure.variance')}
            </Text>
            <Amount
              bold
              signed
              size="caption"
              color={varianceColor(variance)}
              value={variance}
              currency={currency}
            />
          </Row>
        )}
      </Row>
    </Column>
  );
};

export const ClosingSheet = ({ session, onClosed, onClose }) => {
  const { t } = useTranslation();
  const counted = session.currencies.map(({ currency }) => ({ currency, amount: null }));
  const save = async (count) => {
    // A refusal may mean that the drawer holds more than this screen knew.
    const closed = await closeWithCount(session, count).finally(refreshRecords);
    if (hasReceiptPrinter()) printSession(closed);
    onClosed?.(closed);
  };
  return (
    <FormSheet
      key={counted.length}
      title={t('cash.close')}
      saveLabel={t('cash.confirmClose')}
      schema={closeSessionSchema}
      values={{ counted, note: null }}
      onSave={save}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          {!isOnThisTill(session) && <Notice tone="warning" message={t('cash.otherTill')} />}
          {session.currencies.map((drawer, index) => (
            <CountField
              key={drawer.currency}
              control={control}
              name={`counted.${index}.amount`}
              drawer={drawer}
            />
          ))}
          <TextField nullable control={control} name="note" label={t('cash.note')} />
        </>
      )}
    </FormSheet>
  );
};
