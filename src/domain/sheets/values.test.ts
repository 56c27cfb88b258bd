import { dateReadings } from './dates';
import { methodIn, standingIn } from './vocabulary';

test.each([
  '2026-03-04',
  '2026/3/4',
  '2026.03.04',
  '20260304',
  '2026-03-04T23:30:00-08:00',
  '2026-03-04T00:10:00.000Z',
  '2026-03-04 09:15',
  '4 Mar 2026',
  '04-Mar-26',
  'March 4th, 2026',
  'Wed, Mar 4, 2026 11:05 PM',
  'March 4, 2026 9:00 AM (GMT+1)',
  '4 de marzo de 2026',
  'miércoles, 4 mar. 2026',
  '2026年3月4日',
  '46085',
  '46085.75',
])('%s is 4 March 2026 in either order', (text) => {
  expect(dateReadings(text)).toEqual({ dayFirst: '2026-03-04', monthFirst: '2026-03-04' });
});

test.each(['4/3/2026', '04.03.26', '4-3-2026 18:00', '4/3/26, 6:00 p. m.'])(
  '%s has two readings',
  (text) => {
    expect(dateReadings(text)).toEqual({ dayFirst: '2026-03-04', monthFirst: '2026-04-03' });
  },
);

test.each([
  '4 March',
  'March 2026',
  'March 26',
  '31/2/2026',
  'before 4 March 2026',
  '4-6 March 26',
  '4-6 mar 26',
  '2026',
  '4/3',
])('%s is no date', (text) =>
  expect(dateReadings(text)).toEqual({ dayFirst: null, monthFirst: null }),
);

test.each([
  ['✅ Signed!', 'accepted'],
  ['not interested', 'rejected'],
  ['No les interesa', 'rejected'],
  ['NO_RESPONSE', 'no_response'],
  ['no reply yet', 'pending'],
  ['Form rejection', 'rejected'],
  ['Rejected - too dark', 'rejected'],
  ['Not sent yet', 'unsent'],
  ['Interested, then passed', undefined],
  ['not signed', undefined],
  ['no, but send more', undefined],
  ['signed?', undefined],
  ['yes', undefined],
])('the status %s is %s', (text, meaning) => expect(standingIn(text)?.meaning).toBe(meaning));

test.each([
  ['E-mail', 'email'],
  ['por correo', 'email'],
  ['Instagram DM', 'social_dm'],
  ['via SubmitHub', 'demo_platform'],
  ['demos@kiln.example', 'email'],
  ['pigeon', undefined],
])('the method %s is %s', (text, meaning) => expect(methodIn(text)?.meaning).toBe(meaning));
