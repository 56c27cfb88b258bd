/** A gesture captures the mouse too, and a click could then not be taken back by moving away. */
export const hasTouchScreen = navigator.maxTouchPoints > 0;

/** Otherwise the browser takes a sideways drag, to go back. It still scrolls and zooms. */
export const takesSidewaysDrags = { touchAction: 'pan-y pinch-zoom' };
