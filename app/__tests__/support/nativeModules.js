// Stand-ins for the native side only. Everything above it is the code that runs on a tablet.
import { webcrypto } from 'node:crypto';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';

const asyncStorage = (stored) => ({
  getItem: async (key) => stored.get(key) ?? null,
  setItem: async (key, text) => void stored.set(key, text),
  getAllKeys: async () => [...stored.keys()],
  multiGet: async (keys) => keys.map((key) => [key, stored.get(key) ?? null]),
  multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
});

const secureStore = (secrets) => ({
  getItemAsync: async (key) => secrets.get(key) ?? null,
  setItemAsync: async (key, text) => void secrets.set(key, text),
  deleteItemAsync: async (key) => void secrets.delete(key),
});

function fileSystem(document) {
  class Entry {
    constructor(...parts) {
      this.uri = path.join(...parts.map((part) => part.uri ?? part));
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    create = () => fs.mkdirSync(this.uri, { recursive: true });
    text = async () => fs.readFileSync(this.uri, 'utf8');
    bytes = async () => new Uint8Array(fs.readFileSync(this.uri));
    write = (text) => fs.writeFileSync(this.uri, text);
    moveSync = (target) => fs.renameSync(this.uri, target.uri);
    delete = () => fs.rmSync(this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { document } };
}

/** What react-native-tcp-socket's Java side does, on Node's sockets. */
function tcpSockets(events) {
  const sockets = new Map();
  return {
    connect(id, host, port) {
      const socket = net.connect(port, host);
      sockets.set(id, socket);
      socket.on('connect', () =>
        events.emit('connect', { id, connection: { remoteAddress: host, remotePort: port } }),
      );
      socket.on('data', (bytes) => events.emit('data', { id, data: bytes.toString('base64') }));
      socket.on('error', ({ message }) => events.emit('error', { id, error: message }));
      socket.on('close', () => events.emit('close', { id }));
    },
    write: (id, base64, msgId) =>
      sockets
        .get(id)
        .write(base64, 'base64', (error) => events.emit('written', { id, msgId, err: error?.message })),
    end: (id) => sockets.get(id).end(),
    destroy: (id) => sockets.get(id).destroy(),
    addListener() {},
    removeListeners() {},
  };
}

/** `tablet` holds what outlives a launch: its storage, its files and its layout direction. */
export function installNativeModules(tablet) {
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage(tablet.storage));
  jest.doMock('expo-secure-store', () => secureStore(tablet.secrets));
  jest.doMock('expo-file-system', () => fileSystem(tablet.folder));
  jest.doMock('expo-crypto', () => ({ getRandomValues: (bytes) => webcrypto.getRandomValues(bytes) }));
  jest.doMock('expo-asset', () => ({
    Asset: { fromModule: (file) => ({ downloadAsync: async () => ({ localUri: file }) }) },
  }));
  jest.doMock('expo-constants', () => ({ expoConfig: require('../../package.json') }));
  jest.doMock('expo-font', () => ({ useFonts: () => [true] }));
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
  jest.doMock('expo-audio', () => ({}));
  jest.doMock('@react-native-community/datetimepicker', () => ({}));
  jest.doMock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
  );
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );
  require('react-native-gesture-handler/jestSetup');

  const screen = { x: 0, y: 0, width: 1280, height: 800 };
  jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, width: 160, height: 120 }),
  }));

  const { DeviceEventEmitter, Dimensions, I18nManager, NativeModules } = require('react-native');
  Dimensions.set({ window: { ...screen, scale: 1, fontScale: 1 } });
  NativeModules.TcpSockets = tcpSockets(DeviceEventEmitter);
  Object.assign(I18nManager, { isRTL: tablet.forcesRtl, forceRTL: (forced) => (tablet.forcesRtl = forced) });
  globalThis.expo.reloadAppAsync = async () => (tablet.reloadRequests += 1);
  globalThis.WebSocket = require('ws');
}
