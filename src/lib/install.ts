/** The phone app is installed already. */

/** The browser's own prompt, or else where the user finds its command. */
export type InstallWay = { prompt: () => void } | { findIn: 'shareSheet' | 'menu' };

export const useInstallWay = (): InstallWay | null => null;
