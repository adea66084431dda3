/** A browser has already gone back when a screen refuses to leave, so this returns it to the screen's address. */
export function undoBrowserBack(path: string): void {
  if (location.pathname !== path) history.forward();
}
