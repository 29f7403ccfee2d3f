import AsyncStorage from '@react-native-async-storage/async-storage';

export const queueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const texts = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => texts.get(key));
  },
  set: (key, text) => AsyncStorage.setItem(key, text),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
