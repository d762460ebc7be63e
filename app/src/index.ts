import { registerRootComponent } from 'expo';
import { devicePorts } from './adapters';
import { API_URL } from './adapters/apiUrl';
import { createApp } from './createApp';

registerRootComponent(createApp(API_URL, devicePorts));
