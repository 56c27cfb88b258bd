/** Import this first, and the app runs as it does in Expo Go. */

const host = '127.0.0.1:8081';

globalThis.expo.modules.ExpoGo = {};
globalThis.phone.expoGoHost = host;
globalThis.phone.serverSettings = { EXTRA_REDIRECT_URIS: `exp://${host}/--/signed-in` };
