import { API_URL } from '@league/app/adapters/apiUrl.ts';
import { devicePorts } from '@league/app/adapters/index.ts';
import { createApp } from '@league/app/createApp.tsx';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp(API_URL, devicePorts));
