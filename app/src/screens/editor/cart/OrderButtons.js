import { billedLines, unsentLines } from '@cloud-pos/core/orders/model';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components';
import { useLanguage } from '../../../hooks/useLanguage';
import { space } from '../../../styles/tokens';
import { openPayment, sendToKitchen, takeExactCash } from '../editorActions';
import { useEditedOrder, useEditor, useEditorState } from '../editorSession';

/** Sends what is new, and once that is gone, fires what is held. `brief` suits the summary bar. */
export const SendButton = ({ brief }) => {
  const { t } = useLanguage();
  const editor = useEditor();
  const { fresh, held } = useEditedOrder((order) => {
    const lines = order ? unsentLines(order) : [];
    const heldCount = lines.filter((line) => line.held).length;
    return { fresh: lines.length - heldCount, held: heldCount };
  });
  const fires = fresh === 0 && held > 0;
  const count = fires ? held : fresh;
  const action = t(fires ? 'editor.fire' : 'editor.send');

  return (
    <Button
      size="medium"
      variant={brief ? 'slate' : 'dark'}
      icon={brief ? undefined : 'flame-outline'}
      label={count > 0 ? `${action} (${count})` : action}
      disabled={count === 0}
      onPress={() => sendToKitchen(editor, { held: fires })}
      style={brief && styles.fitted}
    />
  );
};

export const PayButtons = ({ brief }) => {
  const { t } = useLanguage();
  const editor = useEditor();
  const isPaying = useEditorState((state) => state.isPaying);
  const { hasLines, awaitsCard } = useEditedOrder((order) => ({
    hasLines: Boolean(order) && billedLines(order).length > 0,
    awaitsCard: order?.pendingAmount > 0,
  }));
  return (
    <>
      <Button
        size="medium"
        variant="success"
        icon={brief ? undefined : 'cash-outline'}
        label={t('editor.exactCash')}
        disabled={!hasLines || awaitsCard || isPaying}
        onPress={() => takeExactCash(editor)}
        style={brief ? styles.fitted : styles.share}
      />
      <Button
        size="medium"
        label={t('editor.pay')}
        disabled={!hasLines}
        onPress={() => openPayment(editor)}
        style={brief ? styles.fitted : styles.share}
      />
    </>
  );
};

const styles = StyleSheet.create({
  share: { flex: 1, paddingHorizontal: space.sm },
  fitted: { flexGrow: 1, flexShrink: 1, minWidth: 68, paddingHorizontal: space.sm },
});
