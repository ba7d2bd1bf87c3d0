export const NO_PRESS_DELAY = { delayPressIn: 0 };

export const OUT_OF_REACH = { inert: true };
