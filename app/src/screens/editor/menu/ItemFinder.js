import { findByBarcode, searchItems } from '@cloud-pos/core/menu';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SearchBox } from '../../../components';
import { useTill } from '../../../stores/tillStore';
import { pickItem, ringBarcode } from '../editorActions';
import { useEditor, useEditorState } from '../editorSession';

const BARCODE_DIGITS = /^\d{8,}$/;

const ItemSearch = ({ style }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const query = useEditorState((state) => state.query);
  const setQuery = (text) => editor.store.setState({ query: text });

  // A keyboard-style scanner types here while the box has the focus.
  const submit = ({ nativeEvent: { text } }) => {
    const { menu } = useTill.getState();
    const matches = searchItems(menu, text);
    if (findByBarcode(menu, text) || BARCODE_DIGITS.test(text)) ringBarcode(editor, text);
    else if (text.trim() && matches.length === 1) pickItem(editor, matches[0]);
    else return;
    setQuery('');
  };
  return (
    <SearchBox
      value={query}
      placeholder={t('editor.search')}
      onChangeText={setQuery}
      onSubmitEditing={submit}
      style={style}
    />
  );
};

/** The search box and the barcode button. */
export const ItemFinder = memo(({ searchStyle }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  return (
    <>
      <ItemSearch style={searchStyle} />
      <IconButton
        variant="outline"
        icon="barcode-outline"
        label={t('editor.scan.title')}
        onPress={() => editor.openSheet('scan')}
      />
    </>
  );
});
