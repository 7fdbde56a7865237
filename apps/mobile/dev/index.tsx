import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createDeviceServices } from '@/platform/deviceServices';
import { createStandInAudioServices } from './audio/standInAudioServices';

const services = { ...createDeviceServices(), ...createStandInAudioServices() };

registerRootComponent(() => <App services={services} />);
