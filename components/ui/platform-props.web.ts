/** public/index.html has the browser skip it, and keep its layout for when it comes back. */
export const OUT_OF_REACH = { 'aria-hidden': true, dataSet: { outOfReach: '' } };

/** Set on the detector instead, it is lost whenever the gesture is configured again. */
export const SCROLLS_VERTICALLY = { touchAction: 'pan-y' };
