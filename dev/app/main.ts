import { createApp } from '@grief/app/src/app';
import { device } from '@grief/app/src/device/device';
import { registerRootComponent } from 'expo';
import { standInStore } from './store';

// Under `npm run dev` the app and the server have a port each.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? device.serverUrl;

registerRootComponent(createApp({ ...device, serverUrl, store: standInStore }));
