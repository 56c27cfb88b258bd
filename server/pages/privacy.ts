/** What the product stores, and who can read it. It must stay true to `db/tables.ts`. */
import { html } from './html';
import type { Translate } from './language';
import type { Page } from './layout';

const section = (heading: string, ...paragraphs: string[]) =>
  html`<section>
    <h2>${heading}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
  </section>`;

export const privacyPage = (t: Translate): Page => ({
  title: t('Privacy'),
  lead: t(
    'Your data is kept on your devices and on this server, and is sent nowhere else. There are no adverts, analytics or trackers.',
  ),
  content: html`${[
    section(
      t('On this server'),
      t(
        'Your email or username, and hashes of your password, recovery code and sessions. No mail is ever sent.',
      ),
      t(
        'Your settings, tracks, versions, labels, pitches and their history, with every link, note and contact that you enter. A record that you delete is hidden, and stays stored until you delete the account.',
      ),
      t(
        'Whoever runs this server can read all of that but the hashed secrets. Other users cannot. Ask whoever runs it about their backups and your rights.',
      ),
    ),
    section(
      t('On your devices'),
      t(
        'A copy of those records, your session, and what you have entered or shared but not yet saved. Signing out removes the copy once the server has everything. An iPhone’s own backups include it.',
      ),
      t(
        'Reminders are made on the phone. Links are never fetched, and audio is never uploaded. A spreadsheet is read on the device, and only what you import is synced.',
      ),
    ),
    section(
      t('Cookies and logs'),
      t(
        'The sign-in pages set two cookies. One protects their forms. The other lasts 400 days and marks a browser that has signed in, so that strangers cannot lock you out. The server keeps its hash, and when it last signed in.',
      ),
      t(
        'Your network address is used to limit requests. The server’s log can hold it, with the time and the page asked for, but never your records or passwords.',
      ),
    ),
    section(
      t('Taking it with you, or deleting it'),
      t('In Settings, “Export JSON backup” gives you your records.'),
      t(
        '“Delete account and data” removes them from this server at once, and from your other signed-in devices when they next connect. To tell those devices, the hashes of your sessions are kept, and expire within 90 days.',
      ),
    ),
  ]}`,
});
