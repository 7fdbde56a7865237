import { Platform } from 'react-native';
import {
  createBrowserAudioServices,
  createPhoneAudioServices,
} from '@/platform/audio/audioServices';
import type { AudioServices } from '@/services/audio';
import { applyFakeHost, type FakeHost } from './fakeHost';
import { standInSource } from './standInSource';

/**
 * The real player and files, on the stand-in clips. To try a slow or unreachable host, set
 * `fakeAudioHost.behavior` to 'delay' or 'throw' in the JavaScript console.
 */
export function createStandInAudioServices(): AudioServices {
  const fakeAudioHost: FakeHost = { behavior: 'resolve', delayMs: 5_000 };
  Object.assign(globalThis, { fakeAudioHost });
  const createServices =
    Platform.OS === 'web' ? createBrowserAudioServices : createPhoneAudioServices;
  return applyFakeHost(createServices(standInSource), fakeAudioHost);
}
