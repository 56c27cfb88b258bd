/** On phones a screen is pushed in the usual way. */

export const stackPresentation = 'card';

/** The props of a screen that shows beneath a sheet. A phone needs none. */
export const staysVisible = {};
