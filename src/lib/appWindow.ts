/** On a phone the app has one window, which always owns the database. */

export const isSignInPopup = () => false;

export const claimDatabase = async (_onWait: () => void): Promise<void> => {};
