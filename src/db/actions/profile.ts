/** Changing the account's settings. */
import { editRow, type Edits } from '@/domain/plan';

import type { Action } from '../localCopy';
import { readProfile } from '../reads/profile';

export const editProfile =
  (values: Edits<'profile'>): Action =>
  async ({ db }) => ({ rows: editRow('profile', await readProfile(db), values) });
