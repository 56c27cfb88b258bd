/** The account's settings. */
import { useQuery } from '@tanstack/react-query';

import { DEFAULT_FOLLOW_UP_DAYS } from '@/domain/rows';
import { readOptions } from '@/store/readCache';

import { useDb } from './reads';

/** Not `useRead`, which would redraw every pitch row as its screen is covered and uncovered. */
export const useProfile = () => useQuery(readOptions(useDb(), 'profile', [])).data;

export const useDefaultDays = () => useProfile()?.defaultFollowUpDays ?? DEFAULT_FOLLOW_UP_DAYS;
