/** The settings of `npm run phone`, against Expo's own `createURL` and the real server. */
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { backendSettings, expoFlags, expoSettings, lanAddress } from './phone-settings.cjs';
import appConfig from '../app.config';
import { createURL } from '../node_modules/expo-linking/build/createURL';
import {
  completeSignInPage,
  exchangeCode,
  newAccount,
  newSignInLink,
} from '../server/testing/accounts';
import { spawnServer } from '../server/testing/process';

// What Expo Go knows once it has loaded the app from the development server.
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
  default: {
    executionEnvironment: 'storeClient',
    expoConfig: { scheme: 'pitchtracker' },
    expoGoConfig: { developer: { tool: 'expo-cli' } },
  },
}));
jest.mock('expo-modules-core', () => ({ Platform: { select: ({ ios }) => ios } }));
jest.mock('expo/internal/bundle-origin', () => ({
  getBundleOrigin: () => 'http://192.168.1.20:8082',
}));

jest.mock('lan-network', () => ({ lanNetwork: jest.fn() }));

const { lanNetwork } = jest.requireMock('lan-network');
const wifi = { address: '192.168.1.20', internal: false };

test('takes the address of the local network, unless one is chosen', async () => {
  lanNetwork.mockResolvedValue(wifi);
  expect(await lanAddress()).toBe('192.168.1.20');
  expect(await lanAddress('10.0.0.7')).toBe('10.0.0.7');
});

test('says when there is no local network', async () => {
  lanNetwork.mockResolvedValue({ address: '127.0.0.1', internal: true });
  await expect(lanAddress()).rejects.toThrow('no local network');
});

test('the script refuses a bad LAN_ADDRESS in one line', () => {
  const options = { env: { LAN_ADDRESS: '10.0.0.7:80' }, encoding: 'utf8' };
  expect(spawnSync(process.execPath, [join(__dirname, 'phone.mjs')], options)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^LAN_ADDRESS must be .*\n$/),
  });
});

test('the app is pointed at the backend, and the rest of `extra` stays', () => {
  const env = jest.replaceProperty(process, 'env', {
    ...expoSettings(wifi.address, 4780),
    NODE_ENV: 'production',
    API_URL: 'https://pitches.example.com',
  });
  const { extra } = appConfig({ config: { extra: { router: {} } } });
  env.restore();
  expect(extra).toEqual({ router: {}, apiUrl: 'http://192.168.1.20:4780' });
});

test('the app is bundled as for a release, unless --dev is given', () => {
  expect(expoFlags(8081, [])).toEqual(expect.arrayContaining(['--no-dev', '--minify']));
  expect(expoFlags(8081, ['--dev'])).toEqual([
    '--go',
    '--scheme',
    'pitchtracker',
    '--port',
    '8081',
  ]);
});

test('sign-in returns to Expo Go', async () => {
  const server = await spawnServer({ ...backendSettings(wifi.address, 8082), HOST: '127.0.0.1' });
  try {
    const link = newSignInLink(server.url, { redirect_uri: createURL('signed-in') });
    const redirect = await completeSignInPage(link.url, newAccount());
    expect(redirect).toMatch(/^exp:\/\/192\.168\.1\.20:8082\/--\/signed-in\?code=/);
    expect((await exchangeCode(server.url, redirect, link.codeVerifier)).status).toBe(200);
  } finally {
    await server.stop();
  }
});
