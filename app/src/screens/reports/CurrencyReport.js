import { fractionOf } from '@cloud-pos/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Card, Column, Row, Text } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { space } from '../../styles/tokens';
import { Section } from '../history/Section';
import { HourChart } from './HourChart';
import { Ranking } from './Ranking';

const FigureCards = ({ totals: { currency, orders, total, refunds, discounts, tax } }) => {
  const { t } = useTranslation();
  const money = (value, props) => <Amount bold size="heading" value={value} currency={currency} {...props} />;
  const figures = {
    net: money(total, { withCode: true, color: 'accent' }),
    orders: (
      <Text bold size="heading">
        {orders}
      </Text>
    ),
    average: money(orders && fractionOf(total + refunds, 1, orders)),
    refunds: money(-refunds),
    discounts: money(-discounts),
    tax: money(tax),
  };
  return (
    <Row wrap gap="md" style={styles.cards}>
      {Object.entries(figures).map(([name, figure]) => (
        <Card key={name} role="group" aria-label={t(`reports.figure.${name}`)} style={styles.figure}>
          <Text size="caption" color="secondary">
            {t(`reports.figure.${name}`)}
          </Text>
          {figure}
        </Card>
      ))}
    </Row>
  );
};

/** Everything that the report holds in one currency. */
export const CurrencyReport = ({ report, totals }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const { isWide } = useLayout();
  const { currency } = totals;
  const rowsOf = (list) => report[list].filter((row) => row.currency === currency);
  const orderCount = ({ orders }) => t('reports.orderCount', { count: orders });
  const ofStaff = (row) => ({ key: row.staffId, name: row.name, count: orderCount(row) });

  const ranking = (list, describe) => {
    const rows = rowsOf(list).map((row) => ({ total: row.total, size: row.total, ...describe(row) }));
    return (
      rows.length > 0 && (
        <Section title={t(`reports.list.${list}`)}>
          <Ranking rows={rows} currency={currency} />
        </Section>
      )
    );
  };

  return (
    <>
      <FigureCards totals={totals} />
      <Section title={t('reports.list.byHour')}>
        <HourChart rows={rowsOf('byHour')} currency={currency} />
      </Section>
      <Column gap="md" style={isWide && styles.columns}>
        <Column gap="md" style={isWide && styles.column}>
          {ranking('topItems', (item) => ({
            key: item.itemId,
            name: nameOf(item) || t('reports.unknownItem'),
            count: t('reports.sold', { qty: item.qty }),
          }))}
          {ranking('topStaff', ofStaff)}
        </Column>
        <Column gap="md" style={isWide && styles.column}>
          {ranking('byType', (row) => ({
            key: row.type,
            name: t(`common.orderType.${row.type}`),
            count: orderCount(row),
          }))}
          {ranking('byTender', ({ method }) => ({ key: method, name: t(`common.method.${method}`) }))}
          {ranking('topStaffByOrders', (row) => ({ ...ofStaff(row), size: row.orders }))}
        </Column>
      </Column>
    </>
  );
};

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  figure: { flexGrow: 1, minWidth: 124, alignItems: 'flex-start', paddingVertical: space.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
