import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { inProject } from './lib/steps.js';

const eslint = new ESLint({ cwd: inProject() });
const SCREEN = 'app/src/screens/board/Sample.js';

test.each([
  ['core/src/sample.js', "import '@cloud-pos/sync/engine';", 'no-restricted-imports'],
  ['core/src/sample.js', "import 'node:fs';", 'no-restricted-imports'],
  ['core/src/sample.js', 'Date.now();', 'no-restricted-properties'],
  ['core/src/sample.js', 'fetch();', 'no-undef'],
  ['sync/src/sample.js', "import '../../server/app.js';", 'no-restricted-imports'],
  ['server/orders/sample.js', "import '@cloud-pos/printing/node';", 'no-restricted-imports'],
  [SCREEN, "import 'axios';", 'no-restricted-imports'],
  [SCREEN, "import '../../services/storage/cache';", 'no-restricted-imports'],
  [SCREEN, "export const ink = '#fff';", 'no-restricted-syntax'],
  [SCREEN, 'export const style = { marginLeft: 4 };', 'no-restricted-syntax'],
  [SCREEN, 'export const view = <Missing />;', 'react/jsx-no-undef'],
])('%s may not contain %s', async (file, code, rule) => {
  const [{ messages }] = await eslint.lintText(code, { filePath: inProject(file) });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual([rule]);
});
