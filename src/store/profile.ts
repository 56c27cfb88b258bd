/** The account's settings. Every pitch row needs them, which would be too many queries. */
import { create } from 'zustand';

import { DEFAULT_FOLLOW_UP_DAYS, type Profile } from '@/domain/rows';

export const useProfileStore = create<{ profile: Profile | null }>(() => ({ profile: null }));

export const useDefaultDays = () =>
  useProfileStore(({ profile }) => profile?.defaultFollowUpDays ?? DEFAULT_FOLLOW_UP_DAYS);
