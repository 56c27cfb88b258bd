/** Haptics are for phones only. */

export const tickLightly = () => {};
