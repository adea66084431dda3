/** A phone has no address to put right. */
export const undoBrowserBack = (_path: string): void => undefined;
