import { osName } from 'expo-device';

export const deviceName: string | null = osName ? `Browser on ${osName}` : 'Browser';
