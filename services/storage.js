import AsyncStorage from '@react-native-async-storage/async-storage';

export const keys = () => AsyncStorage.getAllKeys();
export const get = (key) => AsyncStorage.getItem(key);
export const set = (key, text) => AsyncStorage.setItem(key, text);
export const remove = (key) => AsyncStorage.removeItem(key);
