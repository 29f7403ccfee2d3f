import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/programs.js';

const ACTION_TIMEOUT_MS = 30_000;
const LOCALES = { en: 'en-GB', ar: 'ar-KW' };

// The browser's own notes on a lost connection or a refused request. The app is expected to meet both.
const BROWSER_NOTES = [
  /^Failed to load resource: net::ERR_(CONNECTION_\w+|INTERNET_DISCONNECTED|EMPTY_RESPONSE|SOCKET_NOT_CONNECTED|FAILED)/,
  /^An unknown error occurred when fetching the script/,
  /^Failed to load resource: the server responded with a status of (40[0-39]|41\d|42\d|503)/,
  /^WebSocket connection to .* failed/,
];

export const SIZES = ['1280x800', '960x600', '600x960', '1920x1080', '390x844'];

export function viewportOf(size) {
  const [, width, height] = size.match(/^(\d+)[x×](\d+)$/) ?? [];
  if (!width) throw new Error(`"${size}" is not a screen size. Write it like 1280x800.`);
  return { width: Number(width), height: Number(height) };
}

export function launchBrowser({ args = [] } = {}) {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium is not installed. Install it, or set CHROMIUM_PATH.');
  const loopbackOnly = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', loopbackOnly, ...args],
  });
}

/** A browser profile of its own: one device. */
export async function openProfile(browser, { language = 'en', size = SIZES[0], ...options } = {}) {
  const context = await browser.newContext({
    locale: LOCALES[language],
    timezoneId: 'Asia/Kuwait',
    viewport: viewportOf(size),
    hasTouch: true,
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return context;
}

/** Collects console errors, uncaught errors and requests to anywhere but `serverUrl`, in every tab. */
export function watchForProblems(context, serverUrl) {
  const seen = [];
  const allowedErrors = [...BROWSER_NOTES];
  const allowedHosts = new Set([new URL(serverUrl).host]);

  const noteRequest = (request) => {
    const { protocol, host, href } = new URL(request.url());
    if (/^(http|ws)s?:$/.test(protocol) && !allowedHosts.has(host)) seen.push(`Outside request: ${href}`);
  };
  context.on('request', noteRequest);
  context.on('page', (page) => page.on('websocket', noteRequest));
  context.on('weberror', (failure) => seen.push(failure.error().stack || failure.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') seen.push(`${message.text()} (${message.location().url})`);
  });

  return {
    allowError: (pattern) => allowedErrors.push(pattern),
    allowAddress: (url) => allowedHosts.add(new URL(url).host),
    takeProblems: () => seen.splice(0).filter((text) => !allowedErrors.some((pattern) => pattern.test(text))),
  };
}
