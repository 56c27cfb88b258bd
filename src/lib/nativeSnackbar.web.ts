/** A browser has no native snackbar. */

export const nativeSnackbar = null;
