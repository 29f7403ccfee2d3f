import { brandSchema } from '@cloud-pos/core/records/branches';
import { useTranslation } from 'react-i18next';
import { NameFields, RecordList } from '../../components/records';
import { PictureField } from '../../components/records/PictureField';
import { useLanguage } from '../../hooks/useLanguage';
import { listWords } from './listWords';

export const BrandList = ({ branches }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const branchNames = (brand) =>
    branches.filter(({ brandId }) => brandId === brand.id).map(({ name }) => name);
  return (
    <RecordList
      path="/brands"
      icon="ribbon-outline"
      words={listWords(t, 'brands')}
      row={(brand) => ({
        title: nameOf(brand),
        imageUrl: brand.logoUrl,
        detail: branchNames(brand).join(t('common.listSeparator')) || t('settings.brands.noBranches'),
      })}
      form={{
        schema: brandSchema,
        blank: { name: '', nameAr: null, logoUrl: null },
        fields: ({ control }) => (
          <>
            <NameFields control={control} />
            <PictureField control={control} name="logoUrl" label={t('settings.brands.logo')} />
          </>
        ),
      }}
    />
  );
};
