/** A phone gets new builds from its store. */

export interface UpgradeOptions {
  /** Whether a reload now would interrupt something. */
  isBusy: () => boolean;
  reload: () => void;
}

export const watchForUpgrades = (_options: UpgradeOptions) => {};
