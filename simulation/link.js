import { EventEmitter } from 'node:events';

/** One device's way to the server, as an axios instance and a WebSocket class that lose, repeat and delay. */
export function createLink(world) {
  const { scheduler, random, server, tally } = world;
  const link = { partitioned: false };
  const strikes = (fault, probability) => random.chance(probability * world.faultRate) && tally(fault);
  const delayMs = () => (strikes('long delays', 0.02) ? random.between(1000, 25_000) : random.between(1, 80));

  function request(config) {
    // What is sent is fixed at this moment, as on a wire.
    const sent = JSON.parse(JSON.stringify(config));
    return new Promise((resolve, reject) => {
      const deadline = scheduler.after(config.timeout, () => reject(new Error('Timed out')));
      const answer = (response) => {
        scheduler.cancel(deadline);
        if (response?.status < 400) resolve(response);
        else reject(Object.assign(new Error('Failed'), { response }));
      };
      const call = () => server.request(sent, strikes('outages', 0.03) ? random.between(1, 20) : Infinity);

      if (link.partitioned) return random.chance(0.5) && scheduler.after(1, answer);
      if (strikes('lost requests', 0.03)) return undefined;
      // Only the queue is ever repeated: other writes come from a tap, once.
      if (sent.url === '/sync/commands' && strikes('repeats', 0.08)) {
        scheduler.after(random.between(1, 60_000), () => server.isUp() && call());
      }
      return scheduler.after(delayMs(), async () => {
        const response = server.isUp() ? await call() : undefined;
        if (!link.partitioned && !strikes('lost replies', 0.05))
          scheduler.after(delayMs(), () => answer(response));
      });
    });
  }

  class WebSocket {
    readyState = 0;
    #far = new EventEmitter();
    #arrivesAtMs = 0;
    #silent = false;

    constructor() {
      Object.assign(this.#far, {
        bufferedAmount: 0,
        send: (data) => this.#carry(() => this.readyState === 1 && this.onmessage({ data })),
        close: () => this.#hangUp(),
        terminate: () => this.#hangUp(),
      });
      this.#carry(() => {
        if (this.readyState !== 0) return;
        if (!server.isUp()) return this.onclose();
        server.accept(this.#far);
        this.readyState = 1;
        return this.onopen();
      });
    }

    /** In order, like TCP. A broken connection goes quiet without a word, maybe halfway through a group. */
    #carry(arrive) {
      this.#silent ||= link.partitioned || strikes('dead sockets', 0.001);
      if (this.#silent) return;
      this.#arrivesAtMs = Math.max(this.#arrivesAtMs, scheduler.now() + random.between(1, 40));
      scheduler.after(this.#arrivesAtMs - scheduler.now(), arrive);
    }

    #hangUp() {
      this.#far.emit('close');
      this.#far.removeAllListeners();
      this.#carry(() => this.onclose());
    }

    send(data) {
      this.#carry(() => this.#far.listeners('message')[0]?.(data));
    }

    close() {
      this.readyState = 3;
      this.#hangUp();
    }
  }

  return Object.assign(link, { http: { request }, WebSocket });
}
