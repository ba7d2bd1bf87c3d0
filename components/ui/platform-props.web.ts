/** Left alone, a press shows 50 ms late, and its release is drawn ahead of the click's answer. */
export const PRESS_TIMING = { delayPressIn: 0, delayPressOut: 1 };

export const OUT_OF_REACH = { inert: true };

/** Set on the detector instead, it is lost whenever the gesture is configured again. */
export const SCROLLS_VERTICALLY = { touchAction: 'pan-y' };
