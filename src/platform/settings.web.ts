/** A page cannot open the browser's settings, so the caller says where they are. */
export const openSystemSettings = async (): Promise<boolean> => false;
