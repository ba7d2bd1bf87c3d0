// Props that the phone and the web spell differently.

/** For a Pressable: a press shows from the first frame of a touch. */
export const PRESS_TIMING = { unstable_pressDelay: 0 };

/** For a View that is behind another: focus and screen readers pass it by. */
export const OUT_OF_REACH = { 'aria-hidden': true };

/** For a sideways pan gesture: a vertical swipe on it still scrolls the page. */
export const SCROLLS_VERTICALLY = {};
