import { findByBarcode } from '@cloud-pos/core/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, InputBox, Sheet } from '../../../components';
import { Field } from '../../../components/form';
import { lazyScreen } from '../../../navigation/lazyScreen';
import { haptics } from '../../../services/haptics';
import { useTill } from '../../../stores/tillStore';
import { pickItem } from '../editorActions';
import { useEditor } from '../editorSession';
import { ScannerInput } from './ScannerInput';

const CameraScanner = lazyScreen(() => import('./CameraScanner'));

export const ScanSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const [barcode, setBarcode] = useState('');
  const [isUnknown, setIsUnknown] = useState(false);

  const lookUp = (code) => {
    // The camera goes on reporting until the sheet is gone.
    if (editor.store.getState().sheet?.name !== 'scan' || !code.trim()) return;
    const item = findByBarcode(useTill.getState().menu, code);
    if (!item) {
      setBarcode(code);
      setIsUnknown(true);
      return;
    }
    haptics.success();
    onClose();
    pickItem(editor, item);
  };
  const type = (text) => {
    setBarcode(text);
    setIsUnknown(false);
  };

  return (
    <Sheet
      size="small"
      title={t('editor.scan.title')}
      onClose={onClose}
      footer={
        <Button
          size="medium"
          label={t('common.add')}
          disabled={!barcode.trim()}
          onPress={() => lookUp(barcode)}
          style={styles.add}
        />
      }
    >
      <Field label={t('editor.scan.barcode')} error={isUnknown && { message: 'barcode_not_on_menu' }}>
        <InputBox
          ltr
          label={t('editor.scan.barcode')}
          value={barcode}
          invalid={isUnknown}
          maxLength={64}
          autoCorrect={false}
          autoCapitalize="none"
          onChangeText={type}
          onSubmitEditing={({ nativeEvent }) => lookUp(nativeEvent.text)}
        />
      </Field>
      <View>
        <CameraScanner onScan={lookUp} />
        <ScannerInput onScan={lookUp} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  add: { flex: 1 },
});
