import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startStage } from './stage.js';

/** One stage for a file or describe block. After each test its devices are checked for problems and closed. */
export function useStage(options) {
  const stage = {};
  beforeAll(async () => {
    Object.assign(stage, await startStage(options));
  });
  afterEach(async ({ task }) => {
    const problems = stage.takeProblems();
    if (task.result.state === 'fail') console.error((await stage.savePictures(task.name)).join('\n'));
    await stage.closeDevices();
    expect(problems, 'Console errors and outside requests').toEqual([]);
  });
  afterAll(() => stage.close?.());
  return stage;
}
