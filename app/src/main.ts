import { registerRootComponent } from 'expo';
import { createApp } from './app';
import { device } from './device/device';

registerRootComponent(createApp(device));
