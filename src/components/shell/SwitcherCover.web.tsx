/** A page has no say in how the browser previews it. */
export const SwitcherCover = (): null => null;
