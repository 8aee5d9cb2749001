export const DAYS_PER_MONTH = 30;
/** A monthly quantity averages this many days, or a shorter history of at least DAYS_PER_MONTH days. */
export const QUANTITY_WINDOW_DAYS = 90;
/** An older price is not a candidate for the cheapest. */
export const CHEAPEST_WINDOW_DAYS = 180;
/** Home sums the monthly cost of the price increases of this many days. */
export const RECENT_INCREASE_WINDOW_DAYS = 30;
