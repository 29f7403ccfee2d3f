import { findByBarcode, searchItems } from '@cloud-pos/core/menu';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, PillRow, Row, SearchBox } from '../../../components';
import { useLanguage } from '../../../hooks/useLanguage';
import { useLayout } from '../../../hooks/useLayout';
import { useTill } from '../../../stores/tillStore';
import { colors, space } from '../../../styles/tokens';
import { pickItem, ringBarcode } from '../editorActions';
import { useEditor } from '../editorSession';
import { EditorHeader } from './EditorHeader';
import { ItemGrid } from './ItemGrid';

const INDEX_AFTER_MS = 500;
const BARCODE_DIGITS = /^\d{8,}$/;

const Categories = memo(({ categories, value, onChange }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const options = [
    { value: null, label: t('common.all') },
    ...categories.map((category) => ({ value: category.id, label: nameOf(category) })),
  ];
  return (
    <PillRow
      options={options}
      value={value}
      onChange={onChange}
      style={styles.categories}
      contentStyle={styles.pills}
    />
  );
});

function useBrowsing(menu) {
  const [{ query, chosenId }, setBrowsing] = useState({ query: '', chosenId: null });
  const categories = useMemo(() => {
    const stocked = new Set(menu.items.map((item) => item.categoryId));
    return menu.categories.filter(({ id }) => stocked.has(id));
  }, [menu]);
  const categoryId = !query.trim() && categories.some(({ id }) => id === chosenId) ? chosenId : null;
  const items = useMemo(() => {
    if (query.trim()) return searchItems(menu, query);
    return categoryId ? menu.items.filter((item) => item.categoryId === categoryId) : menu.items;
  }, [menu, query, categoryId]);
  const changes = useMemo(
    () => ({
      setQuery: (text) =>
        setBrowsing((browsing) => (browsing.query === text ? browsing : { ...browsing, query: text })),
      setCategory: (id) => setBrowsing({ query: '', chosenId: id }),
    }),
    [],
  );

  useEffect(() => {
    // Builds the indexes now, so that the first letter or scan does not wait for them.
    const timer = setTimeout(() => [searchItems(menu, ''), findByBarcode(menu, '')], INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [menu]);
  return { query, categories, categoryId, items, ...changes };
}

export const MenuPane = ({ width }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const editor = useEditor();
  const menu = useTill((till) => till.menu);
  const { query, categories, categoryId, items, setQuery, setCategory } = useBrowsing(menu);

  useEffect(() => setQuery(''), [editor, setQuery]);

  // A keyboard-style scanner types here while the box has the focus.
  const submit = ({ nativeEvent: { text } }) => {
    const matches = searchItems(menu, text);
    if (findByBarcode(menu, text) || BARCODE_DIGITS.test(text)) ringBarcode(editor, text);
    else if (text.trim() && matches.length === 1) pickItem(editor, matches[0]);
    else return;
    setQuery('');
  };
  const tools = (
    <>
      <SearchBox
        value={query}
        placeholder={t('editor.search')}
        onChangeText={setQuery}
        onSubmitEditing={submit}
        style={isPhone ? styles.phoneSearch : width >= 800 ? styles.wideSearch : styles.search}
      />
      <IconButton
        variant="outline"
        icon="barcode-outline"
        label={t('editor.scan.title')}
        onPress={() => editor.openSheet('scan')}
      />
    </>
  );

  return (
    <View style={styles.pane}>
      <EditorHeader>{!isPhone && tools}</EditorHeader>
      {isPhone && <Row style={styles.phoneTools}>{tools}</Row>}
      <Categories categories={categories} value={categoryId} onChange={setCategory} />
      {menu.items.length === 0 ? (
        <EmptyState
          icon="fast-food-outline"
          title={t('editor.noMenu.title')}
          message={t('editor.noMenu.message')}
        />
      ) : (
        <ItemGrid
          items={items}
          categories={menu.categories}
          width={width}
          listKey={`${categoryId} ${query}`}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1 },
  search: { width: 168 },
  wideSearch: { width: 280 },
  phoneSearch: { flex: 1 },
  phoneTools: { paddingHorizontal: space.lg, paddingTop: space.sm, backgroundColor: colors.surface },
  categories: {
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pills: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
