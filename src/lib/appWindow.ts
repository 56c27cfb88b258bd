/** On a phone the app has one window, which always owns the database. */

export const isSignInPopup = () => false;

export const claimDatabase = async (_onWait: () => void): Promise<void> => {};

/** A phone never clears an app's documents by itself. */
export const askForLastingStorage = () => {};
