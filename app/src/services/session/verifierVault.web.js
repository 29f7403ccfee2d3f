export {
  readCache as readVault,
  removeCache as removeVault,
  writeCache as writeVault,
} from '../storage/cache';

// Anyone at the browser can read its storage, and a short PIN is quickly found from its verifier.
export const KEEPS_MANAGERS = false;
