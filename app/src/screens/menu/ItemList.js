import { itemSchema } from '@cloud-pos/core/records/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, EmptyState, Loaded } from '../../components';
import { Select } from '../../components/form';
import { RecordForm, RecordList, useAllRecords } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';
import { categoryRecord } from './CategoryList';
import { ItemFields } from './ItemFields';

const FirstCategory = ({ brandId }) => {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const category = categoryRecord(t, brandId);
  const action = { icon: 'add', label: category.words.add, onPress: () => setAdding(true) };
  return (
    <>
      <EmptyState
        icon="albums-outline"
        title={t('menu.items.empty')}
        message={t('menu.items.needCategory')}
        action={action}
      />
      {adding && <RecordForm {...category} onClose={() => setAdding(false)} />}
    </>
  );
};

const Items = ({ branch, branches, categories }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const [categoryId, setCategoryId] = useState(null);
  const { data: taxRates = [] } = useAllRecords('/tax-rates');
  const { brandId } = branch;
  const { data: stations = [] } = useAllRecords('/stations', { brandId });
  const categoryOptions = categories.map((category) => ({ value: category.id, label: nameOf(category) }));

  const row = (item) => {
    const category = categories.find(({ id }) => id === item.categoryId);
    const own = item.branchSettings.find(({ branchId }) => branchId === branch.id);
    const price = own?.price ?? (item.currency === branch.currency ? item.price : null);
    const isOffHere = item.active && (price === null || own?.available === false);
    return {
      title: nameOf(item),
      detail: [category && nameOf(category), item.station].filter(Boolean).join(' · '),
      icon: `${category?.icon ?? 'restaurant'}-outline`,
      imageUrl: item.imageUrl,
      badges: [
        !item.active && { label: t('menu.items.off') },
        isOffHere && { tone: 'warning', label: t('menu.items.offHere') },
        price !== null && price === own?.price && { tone: 'accent', label: t('menu.items.ownPrice') },
      ],
      end: price !== null && <Amount bold value={price} currency={branch.currency} />,
    };
  };

  const blank = {
    ...{ name: '', nameAr: null, price: null, currency: branch.currency, barcode: null },
    ...{ imageUrl: null, modifierGroupIds: [], stockItemId: null, stockQtyPerUnit: '1', branchSettings: [] },
    categoryId: categoryId ?? categories[0].id,
    taxRateId: taxRates.find(({ id }) => id === branch.taxRateIds?.[0])?.id ?? null,
    // A dish left without a station would never reach the kitchen.
    station: stations.length === 1 ? stations[0].name : null,
    sort: null,
    active: true,
  };

  const filter = (
    <View style={styles.filter}>
      <Select
        label={t('menu.items.filter')}
        options={[{ value: null, label: t('menu.items.everyCategory') }, ...categoryOptions]}
        value={categoryId}
        onChange={setCategoryId}
      />
    </View>
  );

  return (
    <RecordList
      path="/items"
      params={{ brandId, categoryId: categoryId ?? undefined }}
      icon="fast-food-outline"
      words={{
        add: t('menu.items.add'),
        search: t('menu.items.search'),
        empty: t('menu.items.empty'),
        emptyHint: t('menu.items.emptyHint'),
      }}
      minCardWidth={320}
      toolbar={filter}
      row={row}
      form={{
        schema: itemSchema,
        size: 'large',
        blank,
        fields: ({ control }) => <ItemFields {...{ control, branch, branches, categoryOptions, taxRates }} />,
      }}
    />
  );
};

export const ItemList = ({ branch, branches }) => {
  const query = useAllRecords('/categories', { brandId: branch.brandId });
  return (
    <Loaded query={query}>
      {(categories) =>
        categories.length === 0 ? (
          <FirstCategory brandId={branch.brandId} />
        ) : (
          <Items {...{ branch, branches, categories }} />
        )
      }
    </Loaded>
  );
};

const styles = StyleSheet.create({
  filter: { width: 190 },
});
