import { modelName } from 'expo-device';

/** The model, such as "iPhone 15". The name that its owner gave it is none of our business. */
export const deviceName = modelName;
