/** What a form says beside a field that its schema refuses. */
import type { z } from 'zod';

import type { Phrase } from '@/domain/phrase';

import { say, t } from '.';

export const describeIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'custom') return say(issue.params?.problem as Phrase);
  if (issue.code === 'too_big')
    return t('Use at most {{max}} characters.', { max: Number(issue.maximum) });
  return t('This cannot be empty.');
};
