/** A browser has no keychain, so secrets stay in this origin's storage. */

export const readSecret = async (key: string) => localStorage.getItem(key);
export const readSecretNow = (key: string) => localStorage.getItem(key);
export const keepSecret = async (key: string, value: string) => localStorage.setItem(key, value);
export const forgetSecret = async (key: string) => localStorage.removeItem(key);
