/** A browser's back button is the router's. */
export const onBackButton = (): (() => void) => () => undefined;
