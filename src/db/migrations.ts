/** The local copy's schema. A released migration never changes; add one after it. */
import { sql, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';

import { squeezed } from '@/domain/text';

import { rebuildColumns } from './derivedColumns';

const statements = (source: string): Migration => ({
  async up(db) {
    for (const statement of source.split(';')) await sql.raw(statement).execute(db);
  },
});

const firstColumns = `id text primary key not null, userId text not null, createdAt text not null,
  updatedAt text not null, deleted integer not null, fieldUpdatedAt text`;

async function addLetters(db: Kysely<unknown>, name: string) {
  const table = sql.table(name);
  await sql`alter table ${table} add column letters text not null default ''`.execute(db);
  const { rows } = await sql<{ id: string; searchText: string }>`
    select id, searchText from ${table}`.execute(db);
  for (const { id, searchText } of rows)
    await sql`update ${table} set letters = ${squeezed(searchText)} where id = ${id}`.execute(db);
}

// There are no foreign keys, because sync can bring a row before its parent.
const migrations: Record<string, Migration> = {
  '001_tables': statements(`
    create table profile (${firstColumns},
      defaultFollowUpDays integer not null, reminderEnabled integer not null,
      reminderTime text not null);

    create table tracks (${firstColumns},
      title text not null, genre text, bpm integer, musicalKey text, notes text,
      currentVersionId text, archived integer not null, searchText text not null);

    create table versions (${firstColumns},
      trackId text not null, label text not null, demoUrl text, notes text,
      searchText text not null, linkKey text);
    create index versionsByTrack on versions (trackId, createdAt);
    create index versionsByLink on versions (linkKey) where linkKey is not null;

    create table labels (${firstColumns},
      name text not null, preferredMethod text, contactNote text, submissionUrl text,
      followUpDays integer, favorite integer not null, mergedInto text,
      searchText text not null, nameKey text not null);
    create index labelsByName on labels (nameKey);

    create table submissions (${firstColumns},
      trackId text not null, versionId text not null, labelId text not null, method text not null,
      sentDate text not null, followUpDate text, status text not null, respondedAt text,
      postponeCount integer not null, note text, sentUrl text,
      searchText text, shown integer not null default 0);
    create index pitchesByDate on submissions (sentDate, createdAt, id) where shown;
    create index pitchesByStatus on submissions (status, sentDate, createdAt, id) where shown;
    create index pitchesByTrack on submissions (trackId, createdAt) where shown;
    create index pitchesByVersion on submissions (versionId) where shown;
    create index pitchesByLabel on submissions (labelId, createdAt) where shown;
    create index pitchesAwaitingParents on submissions (id) where not shown and not deleted;

    create table events (${firstColumns},
      submissionId text not null, type text not null, fromValue text, toValue text,
      at text not null, note text, onDate text, field text, searchText text);
    create index eventsByPitch on events (submissionId);
    create index eventsWithNotes on events (searchText, submissionId, deleted)
      where searchText is not null;

    create table outbox (
      id integer primary key autoincrement, "table" text not null, rowId text not null,
      op text not null, payload text not null, attempts integer not null default 0, failure text,
      unique ("table", rowId));

    create table syncState (key text primary key not null, value text not null)`),

  '002_paged_search': {
    async up(db) {
      for (const table of ['tracks', 'labels']) await addLetters(db, table);
      await statements(`
        create index tracksByAge on tracks (archived, createdAt desc, id desc);
        create index labelsInOrder on labels (favorite desc, searchText, id);
        create index pitchesWithNotes on submissions (searchText)
          where shown and searchText is not null`).up(db);
    },
  },

  '003_healing': statements(`
    alter table tracks add column textEdits text;
    alter table versions add column textEdits text;
    alter table labels add column textEdits text;
    alter table submissions add column textEdits text;

    create index deletedPitches on submissions (id) where deleted;
    create index revivedPitches on submissions (id, createdAt)
      where not deleted and fieldUpdatedAt ->> 'deleted' is not null;
    create index eventsThatCover on events (submissionId)
      where (deleted and type <> 'created') or field = 'respondedAt';

    create table unconfirmed (
      "table" text not null, rowId text not null, primary key ("table", rowId)) without rowid`),

  '004_sends': statements(`
    alter table submissions add column playlistUrl text;
    alter table submissions add column linkKey text;
    create index pitchesByLink on submissions (linkKey) where linkKey is not null`),

  '005_one_search': {
    async up(db) {
      await statements(`
        alter table tracks rename column searchText to sortName;
        alter table tracks rename column letters to searchText;
        alter table tracks add column detailText text;
        alter table labels rename column searchText to sortName;
        alter table labels rename column letters to searchText;
        alter table labels add column detailText text;
        alter table versions add column detailText text`).up(db);
      const named = ['sortName', 'searchText', 'detailText'];
      await rebuildColumns(db, 'tracks', { columns: named, from: ['title', 'genre', 'notes'] });
      await rebuildColumns(db, 'labels', { columns: named, from: ['name', 'contactNote'] });
      await rebuildColumns(db, 'versions', {
        columns: ['searchText', 'detailText', 'linkKey'],
        from: ['label', 'notes', 'demoUrl'],
      });
      await rebuildColumns(db, 'submissions', {
        columns: ['searchText', 'linkKey'],
        from: ['note', 'playlistUrl'],
      });
      await rebuildColumns(db, 'events', { columns: ['searchText'], from: ['note'] });
    },
  },

  '006_closings': statements(`
    alter table submissions add column closeReason text;
    alter table submissions add column exclusiveUntil text;
    drop index eventsThatCover;
    create index eventsInDoubt on events (submissionId)
      where (deleted and type <> 'created') 
        or field in ('respondedAt', 'replyDay', 'withdrawn', 'replaced')
        or (toValue = 'no_response' and (note glob 'Withdrawn, *' or note glob 'Retirado, *'))`),

  // The counts of Pitches tell withdrawn ones apart without leaving the index.
  '007_withdrawn_list': statements(`
    drop index pitchesByStatus;
    create index pitchesByStatus
      on submissions (status, sentDate, createdAt, id, closeReason, followUpDate) where shown;
    create index closedPitches on submissions (sentDate, createdAt, id)
      where shown and closeReason is not null`),

  '008_label_records': {
    async up(db) {
      await statements(`
        alter table labels add column closedUntil text;
        alter table labels add column lookalikeKey text;
        create index labelsAlike on labels (lookalikeKey);
        create index closedLabels on labels (closedUntil) where closedUntil is not null;
        create index sendsByLabel on submissions
          (labelId, sentDate, createdAt, id, status, closeReason, respondedAt, shown) where shown;
        create index repliesByPitch on events (submissionId, onDate, toValue)
          where not deleted and type = 'status_changed'
            and toValue in ('interested', 'accepted', 'rejected')
            and coalesce(field, '') not in ('withdrawn', 'replaced')`).up(db);
      await rebuildColumns(db, 'labels', { columns: ['lookalikeKey'], from: ['name'] });
    },
  },
};

/** Spares an ordinary start the migrator's eight statements. A new file lacks the table. */
const isUpToDate = <Tables>(db: Kysely<Tables>) =>
  sql`select count(*) from kysely_migration having count(*) <> ${Object.keys(migrations).length}`
    .execute(db)
    .then(({ rows }) => rows.length === 0)
    .catch(() => false);

/** Answers whether the file had an earlier schema. */
export async function migrate<Tables>(db: Kysely<Tables>, upTo?: string): Promise<boolean> {
  if (!upTo && (await isUpToDate(db))) return false;
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error, results = [] } = await (upTo
    ? migrator.migrateTo(upTo)
    : migrator.migrateToLatest());
  if (error) throw error;
  return results.length > 0 && results.length < Object.keys(migrations).length;
}
