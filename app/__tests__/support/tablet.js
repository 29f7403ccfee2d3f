import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { installNativeModules } from './nativeModules';

const PATIENCE_MS = 60_000;

function launch(tablet) {
  jest.resetModules();
  installNativeModules(tablet);
  const { createElement } = require('react');
  const { configure, fireEvent, render, waitFor } = require('@testing-library/react-native/pure');
  configure({ asyncUtilTimeout: PATIENCE_MS });
  const screen = render(createElement(require('../../App').default));

  // The till redraws on its own timers and sockets, which act() cannot wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const control = (name, role = 'button') => screen.findByRole(role, { name, disabled: false });
  const press = async (name, role) => fireEvent.press(await control(name, role));
  return {
    screen,
    fireEvent,
    waitFor,
    control,
    press,
    type: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
    async enterPin(pin) {
      for (const digit of pin) await press(digit);
      await press('Sign in');
    },
    async quit() {
      screen.unmount();
      require('../../src/services/toasts').hideToast();
      require('../../src/services/queryClient').queryClient.clear();
      await require('../../src/services/till').stopTill();
    },
  };
}

/** An Android tablet with the app freshly installed and open. `restart()` keeps only what it stored. */
export function openTablet() {
  const tablet = {
    storage: new Map(),
    secrets: new Map(),
    folder: mkdtempSync(path.join(tmpdir(), 'cloud-pos-tablet-')),
    forcesRtl: false,
    reloadRequests: 0,
    async restart() {
      await tablet.quit();
      Object.assign(tablet, launch(tablet));
    },
    async discard() {
      await tablet.quit();
      rmSync(tablet.folder, { recursive: true });
    },
  };
  return Object.assign(tablet, launch(tablet));
}
