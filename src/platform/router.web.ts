/** A browser starts SQLite's worker only while the page is idle, and the router would keep it busy. */
const HEAD_START_MS = 8;

// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate it at once.
setTimeout(() => require('expo-router/entry'), HEAD_START_MS);

export {};
