import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingState, Sheet } from '../../components';
import { TapShield } from '../../components/orders/TapShield';
import { useLayout } from '../../hooks/useLayout';
import { useTill } from '../../stores/tillStore';
import { colors } from '../../styles/tokens';
import { Cart } from './cart/Cart';
import { SummaryBar } from './cart/SummaryBar';
import { ringBarcode } from './editorActions';
import { createEditorSession, EditorContext, useEditor, useEditorState } from './editorSession';
import { MenuPane } from './menu/MenuPane';
import { ScannerInput } from './scan/ScannerInput';
import { EditorSheets } from './sheets/EditorSheets';
import { useFollowOrder } from './useFollowOrder';

const NO_PARAMS = {};

const OrderFollower = () => {
  useFollowOrder();
  return null;
};

/** In portrait the cart is a sheet, which then has to hold the others. */
const PortraitSheets = () => {
  const { t } = useTranslation();
  const { store } = useEditor();
  const isCartOpen = useEditorState((state) => state.isCartOpen);
  if (!isCartOpen) return <EditorSheets />;
  return (
    <Sheet
      fill
      scroll={false}
      title={t('editor.cart')}
      style={styles.cartSheet}
      onClose={() => store.setState({ isCartOpen: false })}
    >
      <Cart />
      <TapShield />
      <EditorSheets />
    </Sheet>
  );
};

const OrderEditor = ({ navigation, route: { params = NO_PARAMS } }) => {
  const { width, isWide } = useLayout();
  const hasMenu = useTill((till) => till.menu !== null);
  const editor = useMemo(() => createEditorSession(params, navigation), [params, navigation]);
  useEffect(() => {
    const { firstScan } = editor.store.getState();
    if (!firstScan) return;
    editor.store.setState({ firstScan: undefined });
    ringBarcode(editor, firstScan);
  }, [editor]);
  if (!hasMenu) return <LoadingState />;

  const cartWidth = width >= 1200 ? 400 : 360;
  return (
    <EditorContext value={editor}>
      <View style={[styles.editor, isWide && styles.wide]}>
        <MenuPane width={isWide ? width - cartWidth : width} />
        {isWide ? (
          <View style={[styles.side, { width: cartWidth }]}>
            <Cart />
          </View>
        ) : (
          <SummaryBar />
        )}
        <TapShield />
      </View>
      {isWide ? <EditorSheets /> : <PortraitSheets />}
      <ScannerInput onScan={(barcode) => ringBarcode(editor, barcode)} />
      <OrderFollower />
    </EditorContext>
  );
};

const styles = StyleSheet.create({
  editor: { flex: 1, backgroundColor: colors.page },
  wide: { flexDirection: 'row' },
  side: { backgroundColor: colors.surface, borderStartWidth: 1, borderColor: colors.border },
  cartSheet: { paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
});

export default OrderEditor;
