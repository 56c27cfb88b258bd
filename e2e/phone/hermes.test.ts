/** What the app must bring itself, because Hermes lacks it. */
import { t } from '@/i18n';
import { resultIn } from '@/lib/signInPage';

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
