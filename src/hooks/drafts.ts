/**
 * A form's input that outlives its page: a reload, a new build, or another tab taking over. It goes
 * when the form closes. A newer build may read it, so a draft whose shape changes needs a new name.
 */
import { useRoute } from 'expo-router';
import { useEffect, useState } from 'react';

import { dayOf } from '@/domain/days';
import { draftsLeftAt, forgetDrafts, readDraft, storeDraft } from '@/lib/drafts';
import { useAccountStore } from '@/store/account';

const ABANDONED_AFTER_MS = 60 * 60_000;

/** The account and the form's address. */
function useFormKey() {
  const { name, params = {} } = useRoute();
  const file = useAccountStore(({ account }) => account?.file);
  const address = Object.entries(params).filter(([, value]) => value);
  return file && JSON.stringify([file, name, address.sort()]);
}

/** What an earlier page left under this name, and the way to leave something for the next. */
export function useDraft<Value>(name: string) {
  const form = useFormKey();
  const key = form && form + name;
  const [left] = useState(() => (key ? (readDraft(key) as Value | undefined) : undefined));
  useEffect(() => (key ? () => storeDraft(key, undefined) : undefined), [key]);
  const store = (value: Value | undefined) => void (key && storeDraft(key, value));
  return { left, store };
}

/** Like `useState`. It is a draft while it differs from its first value. */
export function useDraftState<Value>(name: string, first: Value | (() => Value)) {
  const { left, store } = useDraft<Value>(name);
  const [blank] = useState(first);
  const [value, setValue] = useState(left === undefined ? blank : left);
  useEffect(() => store(value === blank ? undefined : value), [store, value, blank]);
  return [value, setValue] as const;
}

/** For a form that is saved. It may stay mounted a while, and must not come back if the page goes. */
export function useForgetDrafts() {
  const form = useFormKey();
  return () => void (form && forgetDrafts(form));
}

/** The day of this form's drafts, if they are so old that the user may have forgotten them. */
export function useAbandonedOn() {
  const form = useFormKey();
  const [day] = useState(() => {
    const at = form && draftsLeftAt(form);
    return at && Date.now() - at > ABANDONED_AFTER_MS ? dayOf(new Date(at)) : null;
  });
  return day;
}
