/** Phones activate every control alike, so nothing is added. */

export const spaceKeyPresses = (_onPress?: () => void) => ({});
