import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';
import type { SavedDataServices } from '@/services/savedData';
import { browserFileTransfer } from './browserFileTransfer';

export function createBrowserSavedDataServices(): SavedDataServices {
  return {
    storage: AsyncStorage,
    // expo-crypto's randomUUID throws on a page that is served over plain HTTP.
    generateId: generateUuid,
    fileTransfer: browserFileTransfer,
    layoutDirection: null,
  };
}
