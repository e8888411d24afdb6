import { apiUrl, googleWebClientId } from './src/config';
import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/createDeviceServices';

registerApp(createDeviceServices({ apiUrl, googleWebClientId }));
