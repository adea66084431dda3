/** The margin of a printed page, in points. */
export const PAGE_MARGIN = 36;
