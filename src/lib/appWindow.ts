/** On a phone the app has one window, which always owns the database. */

export interface Claim {
  /** Another tab has the database, and is being asked for it. */
  onWait: () => void;
  /** Another tab asks for the database. */
  onAsked: () => void;
}

export const isSignInPopup = () => false;

export const claimDatabase = async (_claim: Claim): Promise<boolean> => true;

export const reloadAfter = async (_work: Promise<unknown>) => {};

/** A phone never clears an app's documents by itself. */
export const askForLastingStorage = () => {};
