/** The branch's menu, fetched and written only when its version changes. */
export function createMenuCopy({ store, terminalId, network, onError }) {
  const key = `till-${terminalId}-menu`;
  let copy = null;
  let stored = true;

  async function save() {
    if (stored) return;
    stored = true;
    await store.write(key, copy).catch((error) => {
      stored = false;
      onError(error);
    });
  }

  return {
    menu: () => copy?.menu ?? null,
    // A restore can bring back a version number, so the epoch is part of it.
    isStale: ({ epoch, menuVersion }) => copy?.epoch !== epoch || copy.menu.version < menuVersion,

    async open() {
      copy = await store.read(key).catch(onError);
    },

    async fetch({ epoch }) {
      copy = { epoch, menu: await network.fetchMenu() };
      stored = false;
    },

    save,
    erase: () => store.remove(key),
  };
}
