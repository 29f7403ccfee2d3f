import { CATEGORY_ICONS, categorySchema } from '@cloud-pos/core/records/menu';
import { useTranslation } from 'react-i18next';
import { IntegerField, SelectField } from '../../components/form';
import { FieldRow, NameFields, RecordList } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';

/** The props that the list of categories and the form for a first one share. */
export const categoryRecord = (t, brandId) => ({
  path: '/categories',
  words: {
    add: t('menu.categories.add'),
    empty: t('menu.categories.empty'),
    emptyHint: t('menu.categories.emptyHint'),
  },
  form: {
    schema: categorySchema,
    blank: { brandId, name: '', nameAr: null, sort: null, icon: null },
    fields: ({ control }) => (
      <>
        <NameFields control={control} />
        <FieldRow>
          <SelectField
            control={control}
            name="icon"
            label={t('menu.categories.icon')}
            options={CATEGORY_ICONS.map((icon) => ({
              value: icon,
              icon: `${icon}-outline`,
              label: t(`menu.icon.${icon}`),
            }))}
          />
          <IntegerField
            control={control}
            name="sort"
            label={t('menu.position')}
            hint={t('menu.positionHint')}
          />
        </FieldRow>
      </>
    ),
  },
});

export const CategoryList = ({ branch: { brandId } }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  return (
    <RecordList
      {...categoryRecord(t, brandId)}
      params={{ brandId }}
      icon="albums-outline"
      minCardWidth={260}
      row={(category) => ({
        title: nameOf(category),
        detail: t('menu.atPosition', { position: category.sort }),
        icon: `${category.icon ?? 'restaurant'}-outline`,
      })}
    />
  );
};
