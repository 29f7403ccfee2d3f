import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '../../../components';
import { useLanguage } from '../../../hooks/useLanguage';
import { colors, space } from '../../../styles/tokens';

const CategoryPill = memo(({ id, onChange, ...pill }) => <Pill {...pill} onPress={() => onChange(id)} />);

/** Unlike PillRow, a switch redraws only the two pills that change. */
export const CategoryPills = memo(({ categories, value, onChange }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      <CategoryPill id={null} label={t('common.all')} selected={value === null} onChange={onChange} />
      {categories.map((category) => (
        <CategoryPill
          key={category.id}
          id={category.id}
          label={nameOf(category)}
          selected={category.id === value}
          onChange={onChange}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pills: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
