import { waysToReach } from './contact';

const FORM = 'https://example.org/form';

test.each([
  ['demos@deepfield.example', 'demos@deepfield.example', FORM],
  ['Mia (<mia.k+demos@label.co.uk>), never DM.', 'mia.k+demos@label.co.uk', FORM],
  ['Drop it at label.com/demos, or a&r: ar@label.com.', 'ar@label.com', 'https://label.com/demos'],
  ['@deepfield on socials, ftp://example.org', null, FORM],
  [null, null, FORM],
])('%j gives an address and a page', (contactNote, address, page) => {
  expect(waysToReach({ contactNote, submissionUrl: FORM })).toEqual({ address, page });
});
