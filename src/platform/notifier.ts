/** `unasked` means that the system would still show its question. */
export type NotificationPermission = 'granted' | 'unasked' | 'denied';

interface NotificationWords {
  title: string;
  body: string;
}

interface DatedNotification extends NotificationWords {
  id: string;
  /** Milliseconds since 1970. */
  moment: number;
}

/** What a phone and a browser each provide. */
export interface Notifier {
  permission: () => Promise<NotificationPermission>;
  askPermission: () => Promise<void>;
  /** Makes these the only ones waiting. Null where nothing can be scheduled. */
  schedule: ((notifications: DatedNotification[]) => Promise<void>) | null;
  announceQuiz: (quizId: string, words: NotificationWords) => Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the way to stop. */
  onQuizTap: (listener: (quizId: string) => void) => () => void;
  /** Removes the reminders, what has been shown, and any tap not yet acted on. */
  clear: () => Promise<void>;
}
