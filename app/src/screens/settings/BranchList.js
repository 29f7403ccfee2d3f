import { branchSchema } from '@cloud-pos/core/records/branches';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../../components/form/placeOptions';
import { RecordList, useAllRecords } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';
import { BranchFields } from './BranchFields';
import { listWords } from './listWords';
import { refreshNames } from './refreshNames';

export const BranchList = ({ branch: current }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const { data: brands = [] } = useAllRecords('/brands');
  const brandOptions = brands.map((brand) => ({ value: brand.id, label: nameOf(brand) }));

  const blank = {
    brandId: current?.brandId ?? brands[0]?.id ?? null,
    currency: current?.currency ?? null,
    timezone: current?.timezone ?? deviceTimeZone(),
    ...{ name: '', dayStartHour: 4, address: null, taxNumber: null, phoneCountry: null, taxRateIds: [] },
    ...{ serviceChargePercent: '0', deliveryFee: 0, cashStep: 0, discountLimitPercent: '20', stations: [] },
  };

  return (
    <RecordList
      path="/branches"
      icon="storefront-outline"
      words={{ ...listWords(t, 'branches'), search: t('common.search') }}
      row={({ name, brandId, currency, address }) => ({
        title: name,
        detail: [brandOptions.find(({ value }) => value === brandId)?.label, address]
          .filter(Boolean)
          .join(' · '),
        badges: [{ label: currency }],
      })}
      onSaved={refreshNames}
      form={{
        schema: branchSchema,
        size: 'large',
        blank,
        fields: ({ control }, record) => (
          <BranchFields control={control} isNew={!record} brandOptions={brandOptions} />
        ),
      }}
    />
  );
};
