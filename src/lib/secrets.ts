/** Small secrets, kept in the phone's keychain or keystore. */
import * as SecureStore from 'expo-secure-store';

export const readSecret = (key: string) => SecureStore.getItemAsync(key);
export const readSecretNow = (key: string) => SecureStore.getItem(key);
export const keepSecret = (key: string, value: string) => SecureStore.setItemAsync(key, value);
export const forgetSecret = (key: string) => SecureStore.deleteItemAsync(key);
