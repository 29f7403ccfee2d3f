import { REPORT_PERIODS } from '@cloud-pos/core/reportPeriods';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState, Loaded, Notice, PillRow, Row, Text } from '../../components';
import { DateInput } from '../../components/form';
import { errorText } from '../../services/toasts';
import { space } from '../../styles/tokens';

/** The choice of days and the export button, above `children(data)`. `report` comes from useReport. */
export const ReportFrame = ({ report, filter, children }) => {
  const { t } = useTranslation();
  const { query, days, hasDays, chooseDays, exportCsv, isExporting } = report;
  const periods = Object.keys(REPORT_PERIODS).map((value) => ({
    value,
    label: t(`reports.period.${value}`),
  }));
  const dayInput = (end) => (
    <Row style={styles.day}>
      <Text size="caption" color="secondary">
        {t(`reports.day.${end}`)}
      </Text>
      <DateInput
        label={t(`reports.day.${end}`)}
        value={days[end]}
        onChange={(day) => chooseDays({ from: days.from, to: days.to, [end]: day })}
        style={styles.date}
      />
    </Row>
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PillRow options={periods} value={days.period} onChange={(period) => chooseDays({ period })} />
      <Row wrap gap="md">
        {dayInput('from')}
        {dayInput('to')}
        {filter}
        <Button
          variant="outline"
          icon="download-outline"
          label={t('reports.export')}
          disabled={!query.data}
          loading={isExporting}
          onPress={exportCsv}
          style={styles.export}
        />
      </Row>
      {query.isError && query.data && (
        <Notice tone="warning" message={t('records.outOfDate', { cause: errorText(query.error) })}>
          <Button variant="outline" label={t('common.retry')} onPress={query.refetch} />
        </Notice>
      )}
      {hasDays ? (
        <Loaded query={query}>{children}</Loaded>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('reports.chooseDays')}
          message={t('errors.days_reversed')}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  day: { flexGrow: 1, flexBasis: 200, maxWidth: 240 },
  date: { flex: 1 },
  export: { marginStart: 'auto' },
});
