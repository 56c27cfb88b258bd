import { readServerAddress } from './serverAddress';

test.each([
  ['pitches.example.com', 'https://pitches.example.com'],
  [' Pitches. Example.COM \n', 'https://pitches.example.com'],
  ['HTTPS://pitches.example.com/', 'https://pitches.example.com'],
  ['https:/pitches.example.com.', 'https://pitches.example.com'],
  ['https://pitches.example.com:443/sign-in?next=a@b#c', 'https://pitches.example.com'],
  ['pitches.example.com:8443/labels', 'https://pitches.example.com:8443'],
  ['studio:8443', 'https://studio:8443'],
  ['192.168.1.20', 'https://192.168.1.20'],
  ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
])('%j is %s', (typed, origin) => {
  expect(readServerAddress(typed)).toBe(origin);
});

test.each([
  '',
  'https://',
  'mia@example.com',
  'https://pitches.example.com@other.example',
  'pitches.example.com\\@other.example',
  'pitches..example.com',
  'example.com:99999',
])('%j is no address', (typed) => {
  expect(() => readServerAddress(typed)).toThrow('Enter your server’s address');
});

test('plain HTTP is refused, and never tried as HTTPS', () => {
  expect(() => readServerAddress('http://pitches.example.com')).toThrow('must use https');
});
