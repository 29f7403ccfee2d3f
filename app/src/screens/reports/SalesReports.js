import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen, TabHeader } from '../../components';
import { Select } from '../../components/form';
import { useAllRecords } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';
import { CurrencyReport } from './CurrencyReport';
import { ReportFrame } from './ReportFrame';
import { useReport } from './useReport';

/** Every branch, each brand and each branch, as options whose `filter` is what the server is asked for. */
function usePlaces() {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const { data: branches = [] } = useAllRecords('/branches');
  const { data: brands = [] } = useAllRecords('/brands');
  const brandNames = new Map(brands.map((brand) => [brand.id, nameOf(brand)]));
  const ofBrand = ({ id }) => ({
    value: `brand ${id}`,
    label: brandNames.get(id),
    detail: t('reports.wholeBrand'),
    filter: { brandId: id },
  });
  const ofBranch = ({ id, name, brandId }) => ({
    value: `branch ${id}`,
    label: name,
    detail: brands.length > 1 ? brandNames.get(brandId) : undefined,
    filter: { branchId: id },
  });
  return [
    { value: null, label: t('reports.allBranches') },
    ...(brands.length > 1 ? brands.map(ofBrand) : []),
    ...(branches.length > 1 ? branches.map(ofBranch) : []),
  ];
}

const SalesReports = () => {
  const { t } = useTranslation();
  const places = usePlaces();
  const [chosen, setChosen] = useState(null);
  const place = places.find(({ value }) => value === chosen) ?? places[0];
  const report = useReport('/reports/sales', place.filter, { fileName: 'sales', firstPeriod: 'last7Days' });

  const showSales = (sales) => {
    const traded = sales.totals.filter(({ orders, refunds }) => orders > 0 || refunds > 0);
    if (traded.length === 0)
      return (
        <EmptyState icon="bar-chart-outline" title={t('reports.empty')} message={t('reports.emptyHint')} />
      );
    return traded.map((totals) => <CurrencyReport key={totals.currency} report={sales} totals={totals} />);
  };

  const filter = places.length > 1 && (
    <View style={styles.place}>
      <Select label={t('reports.place')} options={places} value={place.value} onChange={setChosen} />
    </View>
  );
  return (
    <Screen header={<TabHeader title={t('common.tab.Reports')} />}>
      <ReportFrame report={report} filter={filter}>
        {showSales}
      </ReportFrame>
    </Screen>
  );
};

export default SalesReports;

const styles = StyleSheet.create({
  place: { flexGrow: 1, flexBasis: 160, maxWidth: 280 },
});
