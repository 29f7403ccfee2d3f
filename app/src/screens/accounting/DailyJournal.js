import { accountName } from '@cloud-pos/core/ledgerWords';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Button, EmptyState, Row, Text } from '../../components';
import { formatDate } from '../../services/dates';
import { colors, space } from '../../styles/tokens';
import { Section } from '../history/Section';
import { ReportFrame } from '../reports/ReportFrame';
import { useReport } from '../reports/useReport';

const DAYS_PER_PAGE = 7;
const SIDES = ['debit', 'credit'];

const JournalLine = ({ name, line, currency, bold }) => (
  <Row style={styles.line}>
    <Text bold={bold} size="label" style={styles.account}>
      {name}
    </Text>
    {SIDES.map((side) => (
      <View key={side} style={styles.side}>
        {line[side] > 0 && <Amount bold={bold} size="label" value={line[side]} currency={currency} />}
      </View>
    ))}
  </Row>
);

const JournalEntry = ({ entry, currency }) => {
  const { t, i18n } = useTranslation();
  const headings = (
    <Row>
      {SIDES.map((side) => (
        <View key={side} style={styles.side}>
          <Text size="caption" color="secondary">
            {t(`accounting.side.${side}`, { currency })}
          </Text>
        </View>
      ))}
    </Row>
  );
  return (
    <Section title={formatDate(entry.day)} end={headings}>
      <View>
        {entry.lines.map((line) => (
          <JournalLine
            key={line.account}
            name={accountName(line.account, i18n.language)}
            line={line}
            currency={currency}
          />
        ))}
        <JournalLine bold name={t('common.total')} line={entry} currency={currency} />
      </View>
    </Section>
  );
};

const JournalDays = ({ journal: { data, currency } }) => {
  const { t } = useTranslation();
  const [shownDays, setShownDays] = useState(DAYS_PER_PAGE);
  if (data.length === 0)
    return (
      <EmptyState icon="book-outline" title={t('accounting.empty')} message={t('accounting.emptyHint')} />
    );
  return (
    <>
      {data
        .slice(-shownDays)
        .reverse()
        .map((entry) => (
          <JournalEntry key={entry.day} entry={entry} currency={currency} />
        ))}
      {data.length > shownDays && (
        <Button
          variant="outline"
          label={t('accounting.earlier')}
          onPress={() => setShownDays(shownDays + DAYS_PER_PAGE)}
        />
      )}
    </>
  );
};

const DailyJournal = ({ branchId }) => {
  const report = useReport(
    '/accounting/journal',
    { branchId },
    { fileName: 'journal', firstPeriod: 'last7Days' },
  );
  return (
    <ReportFrame report={report}>
      {(journal) => <JournalDays key={`${journal.from} ${journal.to}`} journal={journal} />}
    </ReportFrame>
  );
};

export default DailyJournal;

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.border },
  account: { flex: 1 },
  side: { width: 96, alignItems: 'flex-end' },
});
