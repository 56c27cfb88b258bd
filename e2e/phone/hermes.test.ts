/** The phone presets run without what Hermes lacks, so every journey checks the libraries too. */
import { t } from '@/i18n';
import { resultIn } from '@/lib/signInPage';

test('the presets lack what Hermes lacks', () => {
  expect([Array.prototype['toSorted'], [].values().map, Intl.Segmenter]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('plurals work through the polyfill', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect([1, 2].map((count) => t('{{count}} days', { count }))).toEqual(['1 day', '2 days']);
});

test('Expo’s URL reads the result from the app’s own scheme', () => {
  expect(resultIn('pitchtracker://signed-in?code=a-b_c&state=d%20e')).toEqual({
    code: 'a-b_c',
    state: 'd e',
  });
});
