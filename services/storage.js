import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// iOS keeps values of up to 1,024 characters in one shared file. When a value shrinks to that, it
// deletes the value's own file first, so a failed write loses it. Padding gives every value a file.
const SHORTEST_VALUE = Platform.OS === 'ios' ? 1025 : 0;

export const keys = () => AsyncStorage.getAllKeys();
export const get = async (key) => (await AsyncStorage.getItem(key))?.trimEnd();
export const set = (key, json) => AsyncStorage.setItem(key, json.padEnd(SHORTEST_VALUE));
export const remove = (key) => AsyncStorage.removeItem(key);
