/** How a local copy is named. */
import type { CopyEntry } from '@/domain/copies';

import { t } from '.';
import { pitchCount } from './terms';

export const ownerOf = ({ name, server }: CopyEntry) =>
  name ? t('{{name}} at {{server}}', { name, server }) : t('an account at {{server}}', { server });

export const holdingsOf = ({ tracks, labels, pitches }: NonNullable<CopyEntry['holds']>) =>
  t('{{tracks}}, {{labels}} and {{pitches}}', {
    tracks: t('{{count}} tracks', { count: tracks }),
    labels: t('{{count}} labels', { count: labels }),
    pitches: pitchCount(pitches),
  });
