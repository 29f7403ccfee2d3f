import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';

const DIST = path.join(import.meta.dirname, '../dist');
const COMPRESSIBLE = /\.(js|css|ttf|wasm)$/;
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** The browser would otherwise find the fonts only after it has run the whole bundle. */
async function preloadFonts(files) {
  const page = path.join(DIST, 'index.html');
  const links = files
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => `<link rel="preload" as="font" crossorigin href="/${file.replaceAll(path.sep, '/')}" />`);
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`));
}

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: DIST,
    globPatterns: ['**/*'],
    globIgnores: [],
    swDest: path.join(DIST, 'sw.js'),
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    ignoreURLParametersMatching: [/./],
    // A new version waits until the app asks for it, between orders.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not start offline: ${warnings.join(' ')}`);
}

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI_OPTIONS));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

await rm(path.join(DIST, 'metadata.json'));
const files = await readdir(DIST, { recursive: true });
await preloadFonts(files);
await writeServiceWorker();
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(path.join(DIST, file))),
);
