/** In a browser, the server that gave the page also holds the API, unless the build names another. */
export function serverAddress(): string {
  return (process.env.EXPO_PUBLIC_API_URL || window.location.origin).replace(/\/+$/, '');
}
