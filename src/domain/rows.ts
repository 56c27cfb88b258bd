/**
 * The data model, shared by forms, sync, the server and the backup. Each field is checked alone:
 * two valid edits can merge into a row that breaks a rule across fields.
 */
import { z } from 'zod';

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

export type Method = (typeof METHODS)[number];
export type ResponseStatus = (typeof RESPONSES)[number];
export type Status = (typeof STATUSES)[number];

export const MAX_LINK_LENGTH = 500;
export const DEFAULT_FOLLOW_UP_DAYS = 7;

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
const followUpDays = z.int().min(1).max(90);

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
    title: text(120),
    genre: optional(z.string().max(60)),
    bpm: optional(z.int().min(40).max(250)),
    musicalKey: optional(z.string().max(10)),
    notes: optional(noteSchema),
    currentVersionId: optional(idSchema),
    archived: z.boolean(),
  }),
  versions: z.object({
    ...bookkeeping,
    trackId: idSchema,
    label: text(60),
    demoUrl: optional(webLinkSchema),
    notes: optional(noteSchema),
  }),
  labels: z.object({
    ...bookkeeping,
    name: text(120),
    preferredMethod: optional(z.enum(METHODS)),
    contactNote: optional(noteSchema),
    submissionUrl: optional(webLinkSchema),
    followUpDays: optional(followUpDays),
    favorite: z.boolean(),
    mergedInto: optional(idSchema),
  }),
  submissions: z.object({
    ...bookkeeping,
    trackId: idSchema,
    versionId: idSchema,
    labelId: idSchema,
    method: z.enum(METHODS),
    sentDate: daySchema,
    followUpDate: optional(daySchema),
    status: z.enum(STATUSES),
    respondedAt: optional(daySchema),
    postponeCount: z.int().min(0),
    note: optional(noteSchema),
    sentUrl: optional(webLinkSchema),
  }),
  events: z.object({
    ...bookkeeping,
    submissionId: idSchema,
    type: z.enum(['created', 'postponed', 'status_changed', 'edited']),
    fromValue: optional(noteSchema),
    toValue: optional(noteSchema),
    at: timestampSchema,
    note: optional(noteSchema),
    onDate: optional(daySchema),
    field: optional(z.string().max(40)),
  }),
};

export type TableName = keyof typeof rowSchemas;
export type RowOf<T extends TableName> = z.output<(typeof rowSchemas)[T]>;
export type AnyRow = RowOf<TableName>;

/** What a user can set on a row: everything but its bookkeeping. */
export type FieldsOf<T extends TableName> = Omit<RowOf<T>, keyof typeof bookkeeping>;

/** A row with the table that it belongs to, as it travels. */
export type TableRow = { [T in TableName]: { table: T; row: RowOf<T> } }[TableName];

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
