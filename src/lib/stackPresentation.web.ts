/**
 * A covered screen would get `display: none`, where a virtualised list measures its rows as empty
 * and draws them all. This keeps its layout, and `public/index.html` hides it instead.
 */

export const stackPresentation = 'transparentModal';

export const staysVisible = { dataSet: { visible: '' } };
