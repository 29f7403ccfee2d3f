/** A native app runs once per device, so there is nothing to wait for. Resolves with `release`. */
export const lockDevice = async () => () => {};
