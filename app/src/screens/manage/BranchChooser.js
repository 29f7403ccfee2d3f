import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill, Text } from '../../components';
import { OptionSheet } from '../../components/form/OptionSheet';
import { useAllRecords } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';

/** Chooses the branch to manage, and with it the brand whose menu is shown. */
export const BranchChooser = ({ branch, branches, onChange }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const [open, setOpen] = useState(false);
  const { data: brands = [] } = useAllRecords('/brands');
  const brandNames = new Map(brands.map((brand) => [brand.id, nameOf(brand)]));
  const label = [brandNames.get(branch.brandId), branch.name].filter(Boolean).join(' · ');

  if (branches.length === 1) {
    return (
      <Text size="caption" color="secondary" numberOfLines={1} style={styles.name}>
        {label}
      </Text>
    );
  }
  const options = branches
    .map(({ id, name, brandId }) => ({ value: id, label: name, detail: brandNames.get(brandId) ?? '' }))
    .sort((a, b) => a.detail.localeCompare(b.detail));
  const pick = (id) => {
    setOpen(false);
    onChange(id);
  };
  return (
    <>
      <Pill
        tone="accent"
        icon="chevron-down"
        label={label}
        style={styles.name}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('manage.chooseBranch')}
          options={options}
          chosen={[branch.id]}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  name: { flexShrink: 100 },
});
