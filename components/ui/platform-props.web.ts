export const OUT_OF_REACH = { inert: true };

/** Set on the detector instead, it is lost whenever the gesture is configured again. */
export const SCROLLS_VERTICALLY = { touchAction: 'pan-y' };
