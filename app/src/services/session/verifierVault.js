import * as SecureStore from 'expo-secure-store';

export const KEEPS_MANAGERS = true;

export const readVault = async (key) => JSON.parse(await SecureStore.getItemAsync(key));
export const writeVault = (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value));
export const removeVault = (key) => SecureStore.deleteItemAsync(key);
