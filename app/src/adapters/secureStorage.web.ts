import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '../ports/secureStorage';

/** A browser has no keychain. Its local storage is private to our origin. */
export const secureStorage: SecureStorage = AsyncStorage;
