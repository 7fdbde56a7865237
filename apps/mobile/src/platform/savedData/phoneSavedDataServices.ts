import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { SavedDataServices } from '@/services/savedData';

export function createPhoneSavedDataServices(): SavedDataServices {
  return { storage: AsyncStorage, generateId: randomUUID };
}
