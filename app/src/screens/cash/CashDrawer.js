import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, EmptyState, PillRow, Text } from '../../components';
import { RecordList } from '../../components/records';
import { useCan } from '../../hooks/useAccess';
import { useSession } from '../../stores/sessionStore';
import { space } from '../../styles/tokens';
import { varianceColor } from './DrawerFigures';
import { SessionSheet, sessionTimes } from './SessionSheet';
import { TillDrawer } from './TillDrawer';

const SessionList = ({ branchId, onOpen }) => {
  const { t } = useTranslation();
  const row = (session) => {
    const { terminalName, status, varianceBase, expectedCash, currency } = session;
    const isCounted = varianceBase !== null;
    const figure = isCounted
      ? { signed: true, value: varianceBase, color: varianceColor(varianceBase) }
      : { value: expectedCash };
    const badge =
      status === 'open'
        ? { label: t('cash.isOpen'), tone: 'accent' }
        : { label: t('cash.notCounted'), tone: 'warning' };
    return {
      title: terminalName,
      detail: sessionTimes(session, t),
      badges: [!isCounted && badge],
      end: (
        <View style={styles.figure}>
          <Amount bold size="large" currency={currency} {...figure} />
          <Text size="small" color="secondary">
            {isCounted ? t('cash.figure.variance') : t('cash.figure.expected')}
          </Text>
        </View>
      ),
    };
  };
  return (
    <RecordList
      path="/cash-sessions"
      params={{ branchId }}
      icon="cash-outline"
      words={{ empty: t('cash.noSessions'), emptyHint: t('cash.noSessionsHint') }}
      row={row}
      minCardWidth={420}
      onOpen={onOpen}
    />
  );
};

const CashDrawer = ({ branch }) => {
  const { t } = useTranslation();
  const isTillsBranch = useSession((session) => session.terminal?.branchId === branch.id);
  const canOversee = useCan('cash.oversee');
  const [chosen, setChosen] = useState(null);
  const [viewed, setViewed] = useState(null);
  const views = [isTillsBranch && 'till', canOversee && 'sessions'].filter(Boolean);
  const view = views.includes(chosen) ? chosen : views[0];

  return (
    <>
      {views.length > 1 && (
        <PillRow
          options={views.map((value) => ({ value, label: t(`cash.view.${value}`) }))}
          value={view}
          onChange={setChosen}
          style={styles.views}
        />
      )}
      {view === 'till' && <TillDrawer currency={branch.currency} onClosed={setViewed} />}
      {view === 'sessions' && <SessionList branchId={branch.id} onOpen={(session) => setViewed(session)} />}
      {!view && <EmptyState icon="cash-outline" title={t('cash.otherBranch')} />}
      {viewed && <SessionSheet listed={viewed} onClose={() => setViewed(null)} />}
    </>
  );
};

export default CashDrawer;

const styles = StyleSheet.create({
  views: { flexShrink: 0, marginTop: space.md, marginHorizontal: space.lg },
  figure: { alignItems: 'flex-end' },
});
