/** Another browser tab holds the database. */
export class OpenElsewhereError extends Error {
  override name = 'OpenElsewhereError';
}
