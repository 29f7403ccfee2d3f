import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, InnerTabs, ListRow, Loaded, PillRow, Screen, TabHeader } from '../../components';
import { useAllRecords } from '../../components/records';
import { useLayout } from '../../hooks/useLayout';
import { sessionCan, useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';
import { colors, space } from '../../styles/tokens';
import { BranchChooser } from './BranchChooser';
import { SECTIONS_BY_TAB } from './sections';

function tabsFor(session) {
  return Object.entries(SECTIONS_BY_TAB)
    .map(([name, sections]) => ({
      name,
      sections: sections.filter(({ right }) => sessionCan(session, right)),
    }))
    .filter(({ sections }) => sections.length > 0);
}

// The first by name would change under the owner's hands when they add a branch.
const oldestOf = (branches) => [...branches].sort((a, b) => a.createdAt - b.createdAt)[0];

const SectionChooser = ({ sections, value, onChange }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const options = sections.map(({ name, icon }) => ({
    value: name,
    icon: `${icon}-outline`,
    label: t(`manage.section.${name}`),
  }));
  if (!isWide)
    return (
      <PillRow
        options={options}
        value={value}
        onChange={onChange}
        style={styles.pills}
        contentStyle={styles.pillRow}
      />
    );
  return (
    <ScrollView style={styles.rail} contentContainerStyle={styles.railRows}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          icon={option.icon}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
};

const BackOffice = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const session = useSession();
  const tabs = tabsFor(session);
  const [place, setPlace] = useState({});
  const [branchId, setBranchId] = useState(null);
  const tillBranch = useTill((till) => till.menu?.branch);
  const branchesQuery = useAllRecords('/branches');

  // Offline, the till still knows its own branch, which is all that the cash drawer needs.
  const branches = branchesQuery.data ?? (tillBranch ? [tillBranch] : []);
  const find = (id) => branches.find((each) => each.id === id);
  const branch = find(branchId) ?? find(session.terminal?.branchId) ?? oldestOf(branches);

  const tab = tabs.find(({ name }) => name === place.tab) ?? tabs[0];
  if (!tab) return null;
  const { name, Panel, needsBranch } =
    tab.sections.find((section) => section.name === place.section) ?? tab.sections[0];

  const panel = () => {
    if (!needsBranch) return <Panel branches={branches} branch={branch} />;
    if (branch) return <Panel key={branch.id} branchId={branch.id} branch={branch} branches={branches} />;
    const action = {
      label: t('manage.section.branches'),
      onPress: () => setPlace({ tab: 'settings', section: 'branches' }),
    };
    return (
      <Loaded query={branchesQuery}>
        {() => <EmptyState icon="storefront-outline" title={t('manage.noBranch')} action={action} />}
      </Loaded>
    );
  };

  const chooser = needsBranch && branch && (
    <BranchChooser branch={branch} branches={branches} onChange={setBranchId} />
  );
  return (
    <Screen header={<TabHeader title={t('common.tab.Manage')} beside={chooser} />}>
      <InnerTabs
        tabs={tabs.map((each) => ({ value: each.name, label: t(`manage.tab.${each.name}`) }))}
        value={tab.name}
        onChange={(chosen) => setPlace({ tab: chosen })}
      />
      <View style={[styles.fill, isWide && styles.beside]}>
        {tab.sections.length > 1 && (
          <SectionChooser
            sections={tab.sections}
            value={name}
            onChange={(section) => setPlace({ tab: tab.name, section })}
          />
        )}
        <View style={styles.fill}>{panel()}</View>
      </View>
    </Screen>
  );
};

export default BackOffice;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  rail: {
    flexGrow: 0,
    width: 216,
    backgroundColor: colors.surface,
    borderEndWidth: 1,
    borderColor: colors.border,
  },
  railRows: { padding: space.sm, gap: space.xs },
  pills: { flexShrink: 0, marginTop: space.md },
  pillRow: { paddingHorizontal: space.lg },
});
