import { registerRootComponent } from 'expo';
import { API_URL, devicePorts } from './adapters';
import { createApp } from './createApp';

registerRootComponent(createApp(API_URL, devicePorts));
