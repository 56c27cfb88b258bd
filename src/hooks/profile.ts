/** The account's settings. */
import { readProfile } from '@/db/reads/profile';
import type { Db } from '@/db/tables';
import { DEFAULT_FOLLOW_UP_DAYS } from '@/domain/rows';

import { localQueries, useRead } from './reads';

const KEY = ['profile'];

/** So that no screen paints a date from the wrong default first. */
export async function preloadProfile(db: Db) {
  localQueries.setQueryDefaults(KEY, { gcTime: Infinity });
  localQueries.setQueryData(KEY, await readProfile(db));
}

export const useProfile = () => useRead(KEY, readProfile);

export const useDefaultDays = () => useProfile()?.defaultFollowUpDays ?? DEFAULT_FOLLOW_UP_DAYS;
