// Props that the phone and the web spell differently.

/** For a View that is behind another: focus and screen readers pass it by. */
export const OUT_OF_REACH = { 'aria-hidden': true };

/** For a sideways pan gesture: a vertical swipe on it still scrolls the page. */
export const SCROLLS_VERTICALLY = {};
