import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './KeyValueStorage';

/** The name of the SQLite database. Changing it loses the data of every installed app. */
const DATABASE_NAME = 'manzil';

export function createPhoneStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
