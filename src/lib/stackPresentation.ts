/** On phones a screen is pushed in the usual way. */

export const stackPresentation = 'card';
