import { joinBytes } from '../dots/bitmap.js';
import { protocolOf } from '../protocols/index.js';
import { CONFIRMED, notSent, SENT, uncertain } from './outcomes.js';

const DEADLINES = { connectMs: 3000, statusMs: 700, jobMs: 15_000, closeMs: 3000 };
// A slow printer moves about 50 mm a second, which is 30 bytes of image a millisecond.
const SLOWEST_BYTES_PER_MS = 20;

/** Wraps a socket so that its state can be awaited. react-native-tcp-socket has no deadlines of its own. */
function openLink(createConnection, { ip, port }, connectMs) {
  const link = { connected: false, closed: false, failed: false, unwritten: 0, received: [] };
  let recheck = () => {};
  const socket = createConnection({ host: ip, port, connectTimeout: connectMs });
  const on = (event, handle) =>
    socket.on(event, (value) => {
      handle(value);
      recheck();
    });
  let abandoned = false;
  on('connect', () => (abandoned ? socket.destroy() : (link.connected = true)));
  on('data', (chunk) => (link.received = [...link.received, ...chunk.subarray(0, 64)].slice(-64)));
  on('error', () => (link.failed = link.closed = true));
  on('end', () => (link.closed = true));
  on('close', () => (link.closed = true));

  return Object.assign(link, {
    write(bytes) {
      if (link.closed) return;
      link.unwritten += 1;
      socket.write(bytes, undefined, (error) => {
        if (error) link.failed = link.closed = true;
        else link.unwritten -= 1;
        recheck();
      });
    },
    /** Resolves with the condition's value once it holds, the link has closed or the time is up. */
    until: (condition, timeoutMs) =>
      new Promise((resolve) => {
        const finish = () => {
          clearTimeout(timer);
          recheck = () => {};
          resolve(condition());
        };
        const timer = setTimeout(finish, timeoutMs);
        recheck = () => (condition() || link.closed) && finish();
        recheck();
      }),
    end: () => socket.end(),
    close() {
      abandoned = true;
      // Destroying a React Native socket before it connects can crash the app, so an attempt is left to time out.
      if (link.connected) socket.destroy();
    },
  });
}

async function askFault(link, protocol, timeoutMs) {
  link.received = [];
  link.write(protocol.statusQuery);
  const answered = await link.until(() => link.received.some(protocol.isStatus), timeoutMs);
  return { answered, fault: answered ? protocol.faultIn(link.received.find(protocol.isStatus)) : null };
}

function askDone(link, protocol, bytes, timeoutMs) {
  link.received = [];
  link.write(joinBytes([bytes, protocol.doneQuery]));
  return link.until(() => link.received.some(protocol.isDone), timeoutMs);
}

/** Whether the printer has stopped, and if not, whether it will say when a job is done. */
async function greet(link, protocol, timeoutMs) {
  const status = await askFault(link, protocol, timeoutMs);
  if (status.fault || !status.answered || !protocol.doneQuery) return status;
  if (await askDone(link, protocol, [], timeoutMs)) return { confirms: true };
  // Some printers never answer that query. Nor does one that has only just stopped.
  return askFault(link, protocol, timeoutMs);
}

async function converse(link, { printer, bytes, beforeSending }, deadlines) {
  if (!(await link.until(() => link.connected, deadlines.connectMs))) return notSent('unreachable');
  const protocol = protocolOf(printer);
  const { fault, confirms } = await greet(link, protocol, deadlines.statusMs);
  if (fault) return notSent(fault);
  if (!link.closed) await beforeSending?.();
  if (link.closed) return notSent('unreachable');

  const jobMs = deadlines.jobMs + bytes.length / SLOWEST_BYTES_PER_MS;
  if (confirms) {
    if (await askDone(link, protocol, bytes, jobMs)) return CONFIRMED;
    return uncertain((await askFault(link, protocol, deadlines.statusMs)).fault ?? 'interrupted');
  }
  link.write(bytes);
  if (!(await link.until(() => link.unwritten === 0, jobMs))) return uncertain('interrupted');
  link.end();
  await link.until(() => link.closed, deadlines.closeMs);
  return link.failed ? uncertain('interrupted') : SENT;
}

/**
 * Raw printing, usually on port 9100. `createConnection` is that of node:net or of react-native-tcp-socket.
 * A printer takes one connection at a time and tills share it, so each job has a connection of its own.
 */
export const createTcpTransport = (createConnection, deadlines) => ({
  async print(job) {
    const limits = { ...DEADLINES, ...deadlines };
    const link = openLink(createConnection, job.printer, limits.connectMs);
    try {
      return await converse(link, job, limits);
    } finally {
      link.close();
    }
  },
});
