/** The warning that a label already has a version. */
import type { Day } from '@/domain/days';
import type { Pitch } from '@/domain/pitchState';
import { shortened } from '@/domain/text';

import { t } from '.';
import { shortDay } from './dates';

export function duplicateWarning(earlier: Pick<Pitch, 'versionLabel' | 'sentDate'>, today: Day) {
  const version = shortened(earlier.versionLabel, 20);
  return earlier.sentDate === today
    ? t('{{version}} was already sent here today', { version })
    : t('{{version}} was already sent here on {{day}}', {
        version,
        day: shortDay(earlier.sentDate, today),
      });
}
