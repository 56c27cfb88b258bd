import { joinShare } from './webApp';

const url = 'https://soundcloud.com/me/night-drive/s-AbC?si=1';

test.each([
  [{ url }, url],
  [{ text: url }, url],
  [{ title: url, text: url, url }, url],
  [{ title: 'Night Drive', url }, `Night Drive ${url}`],
  [{ title: 'Night Drive', text: `Hear Night Drive\n${url}`, url }, `Hear Night Drive ${url}`],
  [{ title: 'Night Drive', text: 'New mix', url }, `Night Drive New mix ${url}`],
  [{ text: 'Hear https://soundcloud.com/me/night-drive', url }, `Hear ${url}`],
  [{ text: `${url}&utm_source=app`, url }, `${url}&utm_source=app`],
  [{}, ''],
])('the share %j reads as "%s"', (share, text) => expect(joinShare(share)).toBe(text));
