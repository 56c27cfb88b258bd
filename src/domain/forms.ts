/** From what is typed in a form to a row's values. The limits are those of the row schemas. */
import { z } from 'zod';

import { readPastedLink } from './links/pastedLink';
import { phrase, type Phrase } from './phrase';
import { daySchema, noteSchema, rowSchemas } from './rows';
import { cleanLine, cleanNote } from './text';

/** An issue whose message is a phrase; the form's error map translates it. */
const phraseIssue = (problem: Phrase, input: unknown) =>
  ({ code: 'custom', params: { problem }, input }) as const;

const line = (field: z.ZodString) => z.string().transform(cleanLine).pipe(field);

const optionalText = (clean: (typed: string) => string, field: z.ZodType<string | null>) =>
  z
    .string()
    .transform((typed): unknown => clean(typed) || null)
    .pipe(field);

export const noteInput = optionalText(cleanNote, noteSchema.nullable());

export const linkInput = z.string().transform((typed, context) => {
  const { url, problem } = readPastedLink(typed);
  if (!problem) return url;
  context.issues.push(phraseIssue(problem, typed));
  return z.NEVER;
});

/** Takes "124", "124 BPM" and "124.00" alike, but never rounds. */
function wholeNumber(field: z.ZodDefault<z.ZodNullable<z.ZodInt>>) {
  const { minValue, maxValue } = field.unwrap().unwrap();
  const problem = phrase('Enter a whole number from {{min}} to {{max}}.', {
    min: minValue ?? 0,
    max: maxValue ?? 0,
  });
  return z.string().transform((typed, context) => {
    const text = cleanLine(typed).normalize('NFKC');
    if (!text) return null;
    const value = Number(/^(\d+)(?:[.,]0{0,2})? ?(?:bpm|days?|días?)?$/i.exec(text)?.[1]);
    if (field.safeParse(value).success) return value;
    context.issues.push(phraseIssue(problem, typed));
    return z.NEVER;
  });
}

const track = rowSchemas.tracks.shape;
const version = rowSchemas.versions.shape;
const label = rowSchemas.labels.shape;

export const trackForm = z.object({
  title: line(track.title),
  genre: optionalText(cleanLine, track.genre),
  bpm: wholeNumber(track.bpm),
  musicalKey: optionalText(cleanLine, track.musicalKey),
  notes: noteInput,
});

export const versionForm = z.object({
  label: line(version.label),
  demoUrl: linkInput,
  notes: noteInput,
  makeCurrent: z.boolean(),
});

export const labelForm = z.object({
  name: line(label.name),
  preferredMethod: label.preferredMethod.unwrap(),
  contactNote: noteInput,
  submissionUrl: linkInput,
  followUpDays: wholeNumber(label.followUpDays),
  favorite: label.favorite,
  closedUntil: label.closedUntil,
});

export const noteForm = z.object({ note: noteInput });

export const saidForm = z.object({ note: z.string().transform(cleanNote).pipe(noteSchema.min(1)) });

export const replyForm = z.object({ note: noteInput, onDate: daySchema.nullable() });

export const playlistForm = z.object({ playlistUrl: linkInput });

export const followUpDaysForm = z.object({
  defaultFollowUpDays: wholeNumber(label.followUpDays).pipe(
    rowSchemas.profile.shape.defaultFollowUpDays,
  ),
});

export type TrackValues = z.output<typeof trackForm>;
export type VersionValues = z.output<typeof versionForm>;
export type LabelValues = z.output<typeof labelForm>;
