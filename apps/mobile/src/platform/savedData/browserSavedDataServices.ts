import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { SavedDataServices } from '@/services/savedData';

export function createBrowserSavedDataServices(): SavedDataServices {
  return { storage: AsyncStorage, generateId: randomUUID };
}
