import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../types';

// The name identifies the database file; changing it orphans every installed app's data.
export const keyValueStore: KeyValueStore = createAsyncStorage('checkleaf');
