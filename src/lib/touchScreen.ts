/** What a swipe needs to know of the device. */

export const hasTouchScreen = true;

/** The style of a view that takes sideways drags for itself. A phone needs none. */
export const takesSidewaysDrags = {};
