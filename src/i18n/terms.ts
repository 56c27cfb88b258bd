/** The names of the data model's enums. */
import type { CloseReason, Method, Status } from '@/domain/rows';
import { shortened } from '@/domain/text';

import { dotted, t } from '.';

export const STATUS_NAMES: Record<Status | CloseReason, string> = {
  pending: t('Pending'),
  interested: t('Interested'),
  accepted: t('Accepted'),
  rejected: t('Rejected'),
  no_response: t('No Response'),
  withdrawn: t('Withdrawn'),
  replaced: t('Replaced'),
};

export const METHOD_NAMES: Record<Method, string> = {
  email: t('Email'),
  web_form: t('Web form'),
  demo_platform: t('Demo drop platform'),
  social_dm: t('Social DM'),
  in_person: t('In person'),
  other: t('Other'),
};

/** For the end of a sentence: "Sent v1 by email". */
export const BY_METHOD: Record<Method, string> = {
  email: t('by email'),
  web_form: t('by web form'),
  demo_platform: t('by demo drop platform'),
  social_dm: t('by social DM'),
  in_person: t('in person'),
  other: t('another way'),
};

export const TYPED_FIELD_NAMES: Record<string, string> = {
  title: t('Title'),
  genre: t('Genre'),
  musicalKey: t('Key'),
  notes: t('Notes'),
  label: t('Version label'),
  demoUrl: t('Demo link'),
  name: t('Label name'),
  contactNote: t('Contact note'),
  submissionUrl: t('Submission link'),
  note: t('Note'),
  playlistUrl: t('One link for all'),
};

export const pitchCount = (count: number) => t('{{count}} pitches', { count });

/** Each is shortened by itself, so that both ends stay. */
export const trackAndVersion = (title: string, version: string | null) =>
  dotted(shortened(title, 36), version && shortened(version, 28));
