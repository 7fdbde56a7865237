import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import {
  createBrowserAudioServices,
  createPhoneAudioServices,
} from '@/platform/audio/audioServices';
import { minshawiSource } from '@/platform/audio/minshawiSource';
import { createDeviceServices } from '@/platform/deviceServices';

const createAudioServices =
  Platform.OS === 'web' ? createBrowserAudioServices : createPhoneAudioServices;
const services = { ...createDeviceServices(), ...createAudioServices(minshawiSource) };

registerRootComponent(() => <App services={services} />);
