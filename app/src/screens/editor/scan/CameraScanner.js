import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components';
import { colors, radius } from '../../../styles/tokens';
import { prepareBarcodeReader } from './barcodeReader';

const SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'] };

const CameraScanner = ({ onScan }) => {
  const { t } = useTranslation();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState('asking');

  useEffect(() => {
    prepareBarcodeReader();
    requestPermission().then(
      ({ granted }) => setCamera(granted ? 'on' : 'off'),
      () => setCamera('off'),
    );
  }, [requestPermission]);

  if (camera === 'off')
    return <Notice tone="warning" icon="videocam-off-outline" message={t('editor.scan.noCamera')} />;
  return (
    <View style={styles.frame}>
      {camera === 'on' && (
        <CameraView
          facing="back"
          barcodeScannerSettings={SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setCamera('off')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.target} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.dark,
  },
  target: {
    width: '70%',
    height: '50%',
    borderWidth: 2,
    borderColor: colors.inverse,
    borderRadius: radius.md,
  },
});

export default CameraScanner;
