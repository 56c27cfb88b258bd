/** Keeps the settings in their store equal to the local copy's. */
import { readProfile } from '@/db/reads/profile';
import type { Db } from '@/db/tables';
import { useProfileStore } from '@/store/profile';

export async function loadProfile(db: Db) {
  useProfileStore.setState({ profile: await readProfile(db) });
}
