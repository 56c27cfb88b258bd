/** Stand-ins for a phone's native modules, after their sources. SQLite and the server are real. */
/* eslint-disable @typescript-eslint/no-require-imports */
import './likeHermes';

const mockPhone = (globalThis.phone = {
  reset: () =>
    Object.assign(mockPhone, {
      secrets: new Map(),
      files: new Map(),
      document: null,
      freeBytes: Infinity,
      clipboard: '',
      haptics: 0,
      permission: 'granted',
      scheduled: [],
      delivered: [],
      channels: [],
      sharedPayloads: [],
      failingSql: null,
      statements: [],
      openDatabases: [],
      folders: new Set(),
      locked: false,
      launchLink: null,
      latestLink: null,
    }),
  inAndroidExpoGo: () => !!mockPhone.expoGoHost && process.env.EXPO_OS === 'android',
  /** An event from the native side. */
  emit: (name, event) => require('react-native').DeviceEventEmitter.emit(name, event),
  receiveLink(url) {
    mockPhone.latestLink = url;
    mockPhone.emit('url', { url });
  },
  /** The share sheet leaves its payloads, and then sends a link to an app that is running. */
  share(...values) {
    mockPhone.sharedPayloads = values.map((value) => ({
      value,
      shareType: /^https?:\S+$/.test(value) ? 'url' : 'text',
    }));
    const url = 'pitchtracker://expo-sharing';
    if (process.env.EXPO_OS === 'ios') mockPhone.receiveLink(url);
    else mockPhone.emit('url', { url });
  },
  setAppState: (state) => mockPhone.emit('appState', state),
  /** Shows the keyboard at this height on a screen 844 high, or hides it with 0. */
  setKeyboard(height) {
    const endCoordinates = { screenX: 0, screenY: 844 - height, width: 390, height };
    for (const phase of process.env.EXPO_OS === 'ios' ? ['Will', 'Did'] : ['Did'])
      mockPhone.emit(`keyboard${phase}${height ? 'Show' : 'Hide'}`, { endCoordinates });
    for (const phase of ['Will', 'Did'])
      mockPhone.emit(`KeyboardController::keyboard${phase}${height ? 'Show' : 'Hide'}`, { height });
  },
  onConnection: (state) => mockPhone.emit('netInfo.networkStatusDidChange', state),
});
mockPhone.reset();

const { AppState, DeviceEventEmitter, Dimensions, Linking } = require('react-native');

AppState.addEventListener = (_, listener) => DeviceEventEmitter.addListener('appState', listener);
Linking.addEventListener = (name, listener) => DeviceEventEmitter.addListener(name, listener);
Linking.getInitialURL = async () => mockPhone.launchLink;

jest.mock(
  '../../node_modules/@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => ({
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  }),
);

jest.mock('../../node_modules/expo-linking/build/ExpoLinking', () => ({
  getLinkingURL: () => mockPhone.latestLink,
  clearInitialURL: () => (mockPhone.latestLink = null),
}));

// Android has no auth session: the library opens a tab, and waits for a link or the app's return.
jest.mock('../../node_modules/expo-web-browser/build/ExpoWebBrowser', () => ({
  openAuthSessionAsync: (url, _returnUrl, options) => mockPhone.browser(url, options),
  async openBrowserAsync(url, options) {
    mockPhone.setAppState('background');
    void mockPhone.browser(url, options).then((result) => {
      if (result.url) mockPhone.receiveLink(result.url);
      mockPhone.setAppState('active');
    });
    return { type: 'opened' };
  },
}));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock('react-native-keyboard-controller/lib/commonjs/specs/NativeKeyboardController', () => ({
  __esModule: true,
  default: {
    getConstants: () => ({}),
    preload() {},
    setInputMode() {},
    setDefaultMode() {},
    addListener() {},
    removeListeners() {},
  },
}));

// The keyboard's frames go to handlers on the native side, which has no stand-in.
jest.mock('react-native-keyboard-controller/lib/commonjs/internal', () => ({
  ...jest.requireActual('react-native-keyboard-controller/lib/commonjs/internal'),
  useEventHandlerRegistration: () => () => () => {},
}));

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
      const { openDatabases } = mockPhone;
      openDatabases.push(name);
      return {
        prepareAsync: async (source) => ({
          async executeAsync(parameters) {
            mockPhone.statements.push(source);
            if (mockPhone.failingSql?.test(source)) throw new Error('database or disk is full');
            const rows = await file.getAllAsync(source, parameters);
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => {},
        }),
        closeAsync: async () => {
          await file.closeAsync();
          openDatabases.splice(openDatabases.indexOf(name), 1);
        },
      };
    },
    async deleteDatabaseAsync(name) {
      if (mockPhone.openDatabases.includes(name)) throw new Error('The database is still open');
      require('node:fs').rmSync(path(name));
    },
  };
});

jest.mock('../../node_modules/expo-secure-store/build/ExpoSecureStore', () => {
  function keychain() {
    if (mockPhone.locked) throw new Error('User interaction is not allowed.');
    return mockPhone.secrets;
  }
  return {
    getValueWithKeySync: (key) => keychain().get(key) ?? null,
    getValueWithKeyAsync: async (key) => keychain().get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain().set(key, value),
    deleteValueWithKeyAsync: async (key) => keychain().delete(key),
  };
});

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  randomUUID: require('node:crypto').randomUUID,
  getRandomValues: require('node:crypto').randomFillSync,
  digestStringAsync: async (algorithm, text, options) =>
    require('node:crypto').hash(algorithm, text, options?.encoding ?? 'hex'),
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    get executionEnvironment() {
      return mockPhone.expoGoHost ? 'storeClient' : 'bare';
    },
    get expoGoConfig() {
      return mockPhone.expoGoHost ? { developer: { tool: 'expo-cli' } } : null;
    },
    get expoConfig() {
      const { expoGoHost: hostUri, serverUrl: apiUrl } = mockPhone;
      return { scheme: 'pitchtracker', hostUri, extra: { apiUrl } };
    },
  },
}));

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => !!mockPhone.expoGoHost,
}));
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
    async setNotificationChannelAsync(id) {
      if (mockPhone.inAndroidExpoGo()) throw new Error('java.lang.NullPointerException');
      mockPhone.channels.push(id);
    },
    dismissAllNotificationsAsync: async () => (mockPhone.delivered = []),
    cancelAllScheduledNotificationsAsync: async () => (mockPhone.scheduled = []),
    async scheduleNotificationAsync(request) {
      // The limits of iOS, which are the tighter ones.
      if (request.trigger.date <= new Date()) throw new Error('time interval must be above 0');
      if (mockPhone.scheduled.length < 64) mockPhone.scheduled.push(request);
    },
    addNotificationResponseReceivedListener(listener) {
      mockPhone.tapNotification = listener;
      return { remove() {} };
    },
  };
});

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function Directory(...parts) {
    const uri = parts.join('/');
    const { files, folders } = mockPhone;
    return {
      exists: folders.has(uri),
      create() {
        if (folders.has(uri)) throw new Error('The directory already exists');
        folders.add(uri);
      },
      delete() {
        if (!folders.delete(uri)) throw new Error('The directory does not exist');
        for (const name of files.keys()) if (name.startsWith(`${uri}/`)) files.delete(name);
      },
    };
  },
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  File: function File(...parts) {
    const uri = parts.join('/');
    const { files, folders } = mockPhone;
    function create(content = Buffer.alloc(0)) {
      if (!folders.has(parts.slice(0, -1).join('/'))) throw new Error('No such folder');
      files.set(uri, content);
    }
    function open() {
      // Another app's document may be a stream, and Expo Go keeps its own folders to itself.
      if (!uri.startsWith('cache/') || !files.has(uri)) throw new Error(`Cannot open ${uri}`);
      return {
        offset: 0,
        async readBytes(length) {
          return files.get(uri).subarray(this.offset, (this.offset += length));
        },
        async writeBytes(bytes) {
          if (files.get(uri).length + bytes.length > mockPhone.freeBytes) throw new Error('ENOSPC');
          files.set(uri, Buffer.concat([files.get(uri), bytes]));
        },
        close() {},
      };
    }
    return {
      uri,
      get size() {
        return files.get(uri)?.length ?? 0;
      },
      create,
      open,
      copy: async (target) => target.create(mockPhone.document),
    };
  },
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads() {
    if (mockPhone.expoGoHost) throw new Error('Expo Go has no App Group');
    return mockPhone.sharedPayloads;
  },
  clearSharedPayloads: () => (mockPhone.sharedPayloads = []),
  shareAsync: async (uri) => mockPhone.files.set('shared', mockPhone.files.get(uri)),
}));
jest.mock('expo-document-picker', () => ({
  async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
    const { document, documentName: name, files, folders } = mockPhone;
    if (document === null) return { canceled: true, assets: null };
    if (!copyToCacheDirectory)
      return { canceled: false, assets: [{ uri: 'content://backup', name }] };
    const folder = `${mockPhone.inAndroidExpoGo() ? 'expo-go' : 'cache'}/DocumentPicker`;
    folders.add(folder);
    files.set(`${folder}/copy.json`, document);
    return { canceled: false, assets: [{ uri: `${folder}/copy.json`, name }] };
  },
}));

// The preset's own screen is as large as a tablet's.
Dimensions.set({
  window: Dimensions.get('window'),
  screen: { ...Dimensions.get('screen'), width: 390, height: 844 },
});
