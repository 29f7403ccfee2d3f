import { findByBarcode, searchItems } from '@cloud-pos/core/menu';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Row } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useTill } from '../../../stores/tillStore';
import { colors, space } from '../../../styles/tokens';
import { useEditor, useEditorState } from '../editorSession';
import { CategoryPills } from './CategoryPills';
import { EditorHeader } from './EditorHeader';
import { ItemFinder } from './ItemFinder';
import { ItemGrid } from './ItemGrid';

const INDEX_AFTER_MS = 500;

const Catalogue = ({ width }) => {
  const { t } = useTranslation();
  const { store } = useEditor();
  const menu = useTill((till) => till.menu);
  const query = useEditorState((state) => state.query.trim());
  const [chosenId, setChosenId] = useState(null);
  const choose = useCallback(
    (id) => {
      store.setState({ query: '' });
      setChosenId(id);
    },
    [store],
  );

  const categories = useMemo(() => {
    const stocked = new Set(menu.items.map((item) => item.categoryId));
    return menu.categories.filter(({ id }) => stocked.has(id));
  }, [menu]);
  const categoryId = !query && categories.some(({ id }) => id === chosenId) ? chosenId : null;
  const items = useMemo(() => {
    if (query) return searchItems(menu, query);
    return categoryId ? menu.items.filter((item) => item.categoryId === categoryId) : menu.items;
  }, [menu, query, categoryId]);

  useEffect(() => {
    // Builds the indexes now, so that the first letter or scan does not wait for them.
    const timer = setTimeout(() => [searchItems(menu, ''), findByBarcode(menu, '')], INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [menu]);

  if (menu.items.length === 0) {
    return (
      <EmptyState
        icon="fast-food-outline"
        title={t('editor.noMenu.title')}
        message={t('editor.noMenu.message')}
      />
    );
  }
  return (
    <>
      <CategoryPills categories={categories} value={categoryId} onChange={choose} />
      <ItemGrid items={items} categories={menu.categories} width={width} listKey={`${categoryId} ${query}`} />
    </>
  );
};

export const MenuPane = ({ width }) => {
  const { isPhone } = useLayout();
  return (
    <View style={styles.pane}>
      <EditorHeader>
        {!isPhone && <ItemFinder searchStyle={width >= 800 ? styles.wideSearch : styles.search} />}
      </EditorHeader>
      {isPhone && (
        <Row style={styles.phoneTools}>
          <ItemFinder searchStyle={styles.pane} />
        </Row>
      )}
      <Catalogue width={width} />
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1 },
  search: { width: 168 },
  wideSearch: { width: 280 },
  phoneTools: { paddingHorizontal: space.lg, paddingTop: space.sm, backgroundColor: colors.surface },
});
