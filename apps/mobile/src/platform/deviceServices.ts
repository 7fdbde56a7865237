import { Platform } from 'react-native';
import type { SavedDataServices } from '@/services/savedData';
import type { SharingServices } from '@/services/sharing';
import { createBrowserSavedDataServices } from './savedData/browserSavedDataServices';
import { createPhoneSavedDataServices } from './savedData/phoneSavedDataServices';
import { sharing } from './sharing';

/** The services that need no network, which every entry point uses as they are. */
export function createDeviceServices(): SavedDataServices & SharingServices {
  return Platform.OS === 'web'
    ? { sharing, ...createBrowserSavedDataServices() }
    : { sharing, ...createPhoneSavedDataServices() };
}
