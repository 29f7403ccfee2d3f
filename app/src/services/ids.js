import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

// crypto.randomUUID is missing in a browser on plain HTTP, where a kitchen screen must still work.
export const newId = () => uuid({ random: getRandomValues(new Uint8Array(16)) });
