// The settings that let the backend, Expo's development server and a phone find each other.
const { lanNetwork } = require('lan-network');

const { scheme } = require('../app.json').expo;

/** The address at which a phone reaches this computer, unless `chosen` names it. */
exports.lanAddress = async (chosen) => {
  if (chosen) {
    if (URL.parse(`http://${chosen}`)?.hostname === chosen) return chosen;
    throw new Error('LAN_ADDRESS must be an address with no port, such as 192.168.1.20.');
  }
  const { address, internal } = await lanNetwork({ noDhcp: true });
  if (!internal) return address;
  throw new Error('This computer is on no local network. Join the phone’s Wi-Fi and try again.');
};

exports.backendSettings = (address, expoPort) => ({
  HOST: '0.0.0.0',
  // An https address would turn on secure cookies, which a phone drops over plain HTTP.
  PUBLIC_URL: '',
  // What `createURL('signed-in')` yields in Expo Go. A development build has the app's own scheme.
  EXTRA_REDIRECT_URIS: `exp://${address}:${expoPort}/--/signed-in`,
});

exports.expoSettings = (address, backendPort) => ({
  // It reaches the app in the manifest, so no cached bundle can hold an old address.
  LAN_API_URL: `http://${address}:${backendPort}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
  // Not EXPO_UNSTABLE_HEADLESS, which hides the QR code, nor EXPO_OFFLINE, which hides the login
  // that Expo Go needs on an iPhone.
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
});

/** The app is bundled as for a release, which runs far faster, unless `--dev` is among `args`. */
exports.expoFlags = (port, args) => [
  // With these two, the QR code opens a page that offers Expo Go and a development build.
  ...['--go', '--scheme', scheme],
  ...['--port', String(port)],
  ...(args.includes('--dev') ? [] : ['--no-dev', '--minify']),
];
