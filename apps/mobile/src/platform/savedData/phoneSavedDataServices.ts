import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { I18nManager } from 'react-native';
import type { SavedDataServices } from '@/services/savedData';
import { phoneFileTransfer } from './phoneFileTransfer';

export function createPhoneSavedDataServices(): SavedDataServices {
  return {
    storage: AsyncStorage,
    generateId: randomUUID,
    fileTransfer: phoneFileTransfer,
    layoutDirection: {
      isRightToLeft: I18nManager.isRTL,
      setRightToLeftForNextLoad(isRightToLeft) {
        // Without allowRTL(false), a phone set to Arabic would mirror the English interface.
        I18nManager.allowRTL(isRightToLeft);
        I18nManager.forceRTL(isRightToLeft);
      },
      reloadApp: () => reloadAppAsync('layout direction changed'),
    },
  };
}
