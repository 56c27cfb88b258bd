/** The account's settings. */
import { createContext, use } from 'react';

import { DEFAULT_FOLLOW_UP_DAYS } from '@/domain/rows';

import { useRead } from './reads';

export const useProfile = () => useRead('profile', []);

/** Read once at the root, since every pitch row needs it. */
export const DefaultDays = createContext(DEFAULT_FOLLOW_UP_DAYS);

export const useDefaultDays = () => use(DefaultDays);
