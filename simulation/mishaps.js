const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [0, 90_000, -90_000, 3 * HOUR_MS, -26 * HOUR_MS, 9000 * HOUR_MS, -500_000 * HOUR_MS];

export const MISHAP_WEIGHTS = {
  partition: 8,
  terminalRestart: 8,
  wrongClock: 3,
  priceChange: 2,
  rateChange: 1,
  serverRestart: 1,
};

/** The larger things that go wrong. Lost messages are in link.js, and failed writes in device.js. */
export function mishapsOf(world) {
  const { scheduler, random, server, devices, restaurant, tally } = world;
  const headers = { authorization: `Bearer ${restaurant.ownerToken}` };
  const edit = (url, data) => server.isUp() && server.request({ method: 'patch', url, data, headers });

  return {
    partition() {
      const cutOff = random.chance(0.2) ? devices : [random.pick(devices)];
      for (const { link } of cutOff) link.partitioned = true;
      scheduler.after(random.between(2000, 240_000), () =>
        cutOff.forEach(({ link }) => (link.partitioned = false)),
      );
      tally('partitions');
    },

    terminalRestart() {
      const device = random.pick(devices);
      if (!device.isOn()) return;
      // Often in the middle of storing or sending something.
      world.act(device);
      scheduler.after(random.between(0, 150), () => {
        if (!device.isOn()) return;
        device.kill();
        if (random.chance(0.15)) device.loseCache();
        scheduler.after(random.between(100, 20_000), device.switchOn);
        tally('terminal restarts');
      });
    },

    wrongClock() {
      random.pick(devices).clockErrorMs = random.pick(CLOCK_ERRORS_MS);
      tally('wrong clocks');
    },

    priceChange: () => edit(`/items/${restaurant.items.cola.id}`, { price: 50 * random.between(10, 20) }),
    rateChange: () => edit(`/rates/${restaurant.rate.id}`, { rate: `0.${random.between(300, 310)}` }),

    async serverRestart(whileDown) {
      if (!server.isUp()) return;
      await server.stop();
      await whileDown?.();
      scheduler.after(random.between(500, 30_000), server.start);
      tally('server restarts');
    },
  };
}
