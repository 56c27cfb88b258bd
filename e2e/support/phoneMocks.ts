/** Stand-ins for a phone's native modules. SQLite and the server are real. */
/* eslint-disable @typescript-eslint/no-require-imports */

const mockPhone = (globalThis.phone = {
  reset: () =>
    Object.assign(mockPhone, {
      secrets: new Map(),
      files: new Map(),
      clipboard: '',
      haptics: 0,
      permission: 'granted',
      scheduled: [],
      channels: [],
      failingSql: null,
    }),
});
mockPhone.reset();

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const tall = () => ({ x: 0, y: 0, width: 390, height: 4000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: tall,
    measureFirstChildLayout: tall,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

jest.mock('expo-sqlite', () => {
  const { openNodeFile } = require('@/db/testing/nodeFile');
  const path = (name) => `${mockPhone.folder}/${name}`;
  return {
    async openDatabaseAsync(name) {
      const file = openNodeFile(path(name));
      return {
        ...file,
        getAllAsync: async (source, parameters) => {
          if (mockPhone.failingSql?.test(source)) throw new Error('database or disk is full');
          return file.getAllAsync(source, parameters);
        },
      };
    },
    deleteDatabaseAsync: async (name) => require('node:fs').rmSync(path(name)),
  };
});

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    mockPhone.secrets.set(key, value);
  },
  deleteItemAsync: async (key) => mockPhone.secrets.delete(key),
}));

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text, options) =>
    require('node:crypto').hash(algorithm, text, options?.encoding ?? 'hex'),
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    get expoConfig() {
      return { scheme: 'pitchtracker', extra: { apiUrl: mockPhone.serverUrl } };
    },
  },
}));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: (url) => mockPhone.browser(url) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }],
}));

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => mockPhone.clipboard,
  setStringAsync: async (text) => !!(mockPhone.clipboard = text),
}));

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: async () => (mockPhone.haptics += 1),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    mockPhone.onConnection = listener;
    return () => {};
  },
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: (dialog) => (mockPhone.dialog = dialog) },
}));

jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: mockPhone.permission === 'granted' });
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    setNotificationChannelAsync: async (id) => mockPhone.channels.push(id),
    cancelAllScheduledNotificationsAsync: async () => (mockPhone.scheduled = []),
    scheduleNotificationAsync: async (request) => mockPhone.scheduled.push(request),
    addNotificationResponseReceivedListener(listener) {
      mockPhone.tapNotification = listener;
      return { remove() {} };
    },
  };
});

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function Directory(...parts) {
    const inside = [...mockPhone.files.keys()].filter((uri) => uri.startsWith(parts.join('/')));
    return {
      exists: inside.length > 0,
      create() {},
      delete: () => inside.forEach((uri) => mockPhone.files.delete(uri)),
    };
  },
  File: function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      size: mockPhone.files.get(uri)?.length ?? 0,
      write: async (text) => mockPhone.files.set(uri, text),
      text: async () => mockPhone.files.get(uri),
    };
  },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri) => mockPhone.files.set('shared', mockPhone.files.get(uri)),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'picked' }] }),
}));
