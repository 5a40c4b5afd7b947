import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/keyValueStorage';

export function createNativeKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('fudebako');
}
