/** The page's style draws it, so it is not found, copied or taken for a control's label. */
export const decorativeText = (text: string) => ({ dataSet: { drawn: text } });
