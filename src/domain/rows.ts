/**
 * The one description of each table, shared by forms, sync, the server and the backup. Each field is checked alone:
 * two valid edits can merge into a row that breaks a rule across fields.
 */
import { z } from 'zod';

import { withTraits } from './fieldTraits';

export const METHODS = [
  'email',
  'web_form',
  'demo_platform',
  'social_dm',
  'in_person',
  'other',
] as const;
export const RESPONSES = ['interested', 'accepted', 'rejected', 'no_response'] as const;
export const STATUSES = ['pending', ...RESPONSES] as const;

export const CLOSE_REASONS = ['withdrawn', 'replaced'] as const;

export type CloseReason = (typeof CLOSE_REASONS)[number];
export type Method = (typeof METHODS)[number];
export type ResponseStatus = (typeof RESPONSES)[number];
export type Status = (typeof STATUSES)[number];

export const MAX_LINK_LENGTH = 500;
export const DEFAULT_FOLLOW_UP_DAYS = 7;
export const MAX_FOLLOW_UP_DAYS = 90;

const idSchema = z.guid();
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const daySchema = z.iso.date();
export const noteSchema = z.string().max(2000);
export const webLinkSchema = z
  .string()
  .max(MAX_LINK_LENGTH)
  .regex(/^[Hh][Tt][Tt][Pp][Ss]?:\/\/[^\s/?#]\S*$/, 'Expected an http or https link');

const text = (max: number) => z.string().min(1).max(max);
const optional = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);
const followUpDays = z.int().min(1).max(MAX_FOLLOW_UP_DAYS);

const typed = <T extends z.ZodType>(schema: T) => withTraits(schema, { typed: true });
const searchedAs = <T extends z.ZodType>(kind: 'name' | 'note', schema: T) =>
  withTraits(schema, { searchedAs: kind });
const typedName = <T extends z.ZodType>(schema: T) => searchedAs('name', typed(schema));
const typedNote = searchedAs('note', typed(optional(noteSchema)));
const parentIn = (table: string) => withTraits(idSchema, { parentIn: table });
const movesWith = <T extends z.ZodType>(field: string, schema: T) =>
  withTraits(schema, { movesWith: field });

/** Every field that is added after the first release is declared with this. */
const newer = <T extends z.ZodType>(schema: T) => withTraits(optional(schema), { newer: true });

const wordingSchema = z.object({ at: timestampSchema, text: noteSchema });
const wordingKeys = z.array(text(40));
const textLogSchema = z.object({
  written: wordingKeys,
  replaced: wordingKeys,
  others: z.array(wordingSchema),
});

/** A table with typed fields has a log for each one that was edited. See `textLog.ts`. */
const textEdits = newer(z.record(text(40), textLogSchema));

const bookkeeping = {
  id: idSchema,
  userId: text(64),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().default(false),
  fieldUpdatedAt: optional(z.record(text(40), timestampSchema)),
};

export const rowSchemas = {
  profile: z.object({
    ...bookkeeping,
    id: text(64),
    defaultFollowUpDays: followUpDays,
    reminderEnabled: z.boolean(),
    reminderTime: z.iso.time({ precision: -1 }),
  }),
  tracks: z.object({
    ...bookkeeping,
    title: typedName(text(120)),
    genre: typedName(optional(z.string().max(60))),
    bpm: optional(z.int().min(40).max(250)),
    musicalKey: typed(optional(z.string().max(10))),
    notes: typedNote,
    currentVersionId: optional(idSchema),
    archived: z.boolean(),
    textEdits,
  }),
  versions: z.object({
    ...bookkeeping,
    trackId: parentIn('tracks'),
    label: typedName(text(60)),
    demoUrl: typed(optional(webLinkSchema)),
    notes: typedNote,
    textEdits,
  }),
  labels: z.object({
    ...bookkeeping,
    name: typedName(text(120)),
    preferredMethod: optional(z.enum(METHODS)),
    contactNote: typedNote,
    submissionUrl: typed(optional(webLinkSchema)),
    followUpDays: optional(followUpDays),
    favorite: z.boolean(),
    mergedInto: optional(idSchema),
    closedUntil: newer(daySchema),
    textEdits,
  }),
  submissions: z.object({
    ...bookkeeping,
    trackId: movesWith('versionId', parentIn('tracks')),
    versionId: parentIn('versions'),
    labelId: parentIn('labels'),
    method: z.enum(METHODS),
    sentDate: daySchema,
    followUpDate: optional(daySchema),
    status: z.enum(STATUSES),
    respondedAt: movesWith('status', optional(daySchema)),
    postponeCount: z.int().min(0),
    note: typedNote,
    sentUrl: movesWith('versionId', optional(webLinkSchema)),
    playlistUrl: typed(newer(webLinkSchema)),
    closeReason: movesWith('status', newer(z.enum(CLOSE_REASONS))),
    exclusiveUntil: newer(daySchema),
    textEdits,
  }),
  events: z.object({
    ...bookkeeping,
    submissionId: parentIn('submissions'),
    type: z.enum(['created', 'postponed', 'status_changed', 'edited']),
    fromValue: optional(noteSchema),
    toValue: optional(noteSchema),
    at: timestampSchema,
    note: searchedAs('note', optional(noteSchema)),
    onDate: optional(daySchema),
    field: optional(z.string().max(40)),
  }),
};

export type TableName = keyof typeof rowSchemas;
export type RowOf<T extends TableName> = z.output<(typeof rowSchemas)[T]>;
export type AnyRow = RowOf<TableName>;

/** What a user can set on a row: everything but its bookkeeping. */
export type FieldsOf<T extends TableName> = Omit<RowOf<T>, keyof typeof bookkeeping | 'textEdits'>;

/** A row with the table that it belongs to, as it travels. */
export type TableRow = { [T in TableName]: { table: T; row: RowOf<T> } }[TableName];

export type Wording = z.output<typeof wordingSchema>;
/** A text that lost a merge, and waits for the user to restore or dismiss it. */
export type OtherText = Wording & { field: string };
export type TextLog = z.output<typeof textLogSchema>;

export type Profile = RowOf<'profile'>;
export type Track = RowOf<'tracks'>;
export type Version = RowOf<'versions'>;
export type Label = RowOf<'labels'>;
export type Submission = RowOf<'submissions'>;
export type SubmissionEvent = RowOf<'events'>;

/** Parents come before their children. */
export const TABLES = Object.keys(rowSchemas) as TableName[];

export function newProfile(userId: string, at: string): Profile {
  return {
    id: userId,
    userId,
    createdAt: at,
    updatedAt: at,
    deleted: false,
    fieldUpdatedAt: null,
    defaultFollowUpDays: DEFAULT_FOLLOW_UP_DAYS,
    reminderEnabled: false,
    reminderTime: '09:00',
  };
}
