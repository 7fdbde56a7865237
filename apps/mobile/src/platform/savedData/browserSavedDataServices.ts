import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { SavedDataServices } from '@/services/savedData';
import { browserFileTransfer } from './browserFileTransfer';

export function createBrowserSavedDataServices(): SavedDataServices {
  return {
    storage: AsyncStorage,
    generateId: randomUUID,
    fileTransfer: browserFileTransfer,
    layoutDirection: null,
  };
}
