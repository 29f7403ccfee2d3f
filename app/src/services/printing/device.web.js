import { bridgeFault, createBridgeTransport } from '@cloud-pos/printing/transports/bridge';
import { Asset } from 'expo-asset';
import { usePrinting } from '../../stores/printStore';

export const needsBridge = true;

export const reachesPrinters = (settings) => settings.bridge !== null;

const pairing = () => usePrinting.getState().settings.bridge;

export const isConnected = async () => (await bridgeFault(pairing())) === null;

export const transport = createBridgeTransport(pairing);

export async function readFont(fontFile) {
  const response = await fetch(Asset.fromModule(fontFile).uri);
  return new Uint8Array(await response.arrayBuffer());
}

let frame;

/** expo-print would print the whole app here. */
export async function showPrintDialog(html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'print', tabIndex: -1 });
  frame.setAttribute('aria-hidden', 'true');
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
  const { target } = await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  target.contentWindow.print();
}
