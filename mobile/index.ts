import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl === undefined) throw new Error('EXPO_PUBLIC_API_URL must be set at build time');

registerApp(createDeviceServices(apiUrl));
