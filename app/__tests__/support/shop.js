import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** `call(name)` runs one of shopProcess.mjs's calls. */
export async function startShopProcess() {
  const child = fork(path.join(__dirname, 'shopProcess.mjs'), { execArgv: [] });
  const exited = once(child, 'exit');
  const answerTo = (id) =>
    new Promise((resolve, reject) => {
      const listen = (message) => {
        if (message.id !== id) return;
        child.off('message', listen);
        resolve(message.result);
      };
      child.on('message', listen);
      exited.then(() => reject(new Error('The server process ended.')));
    });
  await answerTo('ready');

  let lastId = 0;
  return {
    call(name) {
      lastId += 1;
      child.send({ id: lastId, name });
      return answerTo(lastId);
    },
    close() {
      child.disconnect();
      return exited;
    },
  };
}
