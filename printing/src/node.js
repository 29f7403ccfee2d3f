import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createConnection } from 'node:net';
import { createRenderer } from './renderer.js';
import { createTcpTransport } from './transports/tcp.js';

const readFont = (weight) =>
  readFileSync(
    createRequire(import.meta.url).resolve(
      `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`,
    ),
  );

export const createNodeRenderer = () =>
  createRenderer({ regular: readFont('400Regular'), bold: readFont('600SemiBold') });

function connectWithin({ host, port, connectTimeout }) {
  const socket = createConnection({ host, port, noDelay: true, timeout: connectTimeout });
  return socket.on('timeout', () => socket.connecting && socket.destroy());
}

export const createNodeTransport = (deadlines) => createTcpTransport(connectWithin, deadlines);
