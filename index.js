import { createDeviceServices } from './src/adapters/android/createDeviceServices';
import { registerApp } from './src/registerApp';

registerApp(createDeviceServices());
