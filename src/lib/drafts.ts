/** A phone's app never reloads under an open form, so it stores no drafts. */

export const readDraft = (_key: string): unknown => undefined;

export const draftsLeftAt = (_keyStart: string): number | null => null;

export const storeDraft = (_key: string, _value: unknown) => {};

export const forgetDrafts = (_keyStart = '') => {};

export const forgetExpiredDrafts = () => {};
