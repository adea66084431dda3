/** The bounds of every input, shared by the forms and the server. */
export const LIMITS = {
  textureNote: 500,
  dayNote: 300,
  careNote: 500,
  historyNote: 200,
  /** Merging joins two notes uncut, so an edit of a synced log may be longer than `dayNote`. */
  mergedDayNote: 10_000,
  lesionsPerSide: 5,
  sizeMm: { min: 1, max: 150 },
  cycleLength: { min: 21, max: 45 },
  periodLength: { min: 2, max: 10 },
  /** Stated starts, and status spans: more than a lifetime's periods. */
  statements: 1000,
  reminderDay: { min: 1, max: 28 },
  username: { min: 3, max: 20 },
  password: { min: 8, max: 128 },
  syncBatch: 500,
  /** All of one member's records on the server. */
  storedMegabytes: 50,
  avatarBytes: 10 * 1024 * 1024,
  avatarPixels: 512,
  adultAge: 18,
  codeLength: 6,
  resendSeconds: 60,
} as const;
