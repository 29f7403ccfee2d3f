import { createTcpTransport } from '@cloud-pos/printing/transports/tcp';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { NativeModules } from 'react-native';

export const needsBridge = false;

/** Expo Go has no socket module, and the library throws as it loads there. */
export const reachesPrinters = () => Boolean(NativeModules.TcpSockets);

export const isConnected = () => true;

export const transport = createTcpTransport((options) =>
  require('react-native-tcp-socket').createConnection(options, () => {}),
);

export async function readFont(fontFile) {
  const { localUri } = await Asset.fromModule(fontFile).downloadAsync();
  return new File(localUri).bytes();
}

export async function showPrintDialog(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the dialog is closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
