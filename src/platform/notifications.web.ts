import type { Notifier } from './notifier';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'denied' } as const;

const shown: Notification[] = [];
const tapListeners = new Set<(quizId: string) => void>();

export const notifier: Notifier = {
  // Safari on an iPhone has no Notification at all.
  permission: async () => ('Notification' in globalThis ? PERMISSIONS[Notification.permission] : 'denied'),

  askPermission: async () => void (await Notification.requestPermission()),

  schedule: null,

  async announceQuiz(quizId, { title, body }) {
    const notification = new Notification(title, { body, tag: quizId });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(quizId));
    };
    shown.push(notification);
  },

  onQuizTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },

  clear: async () => shown.splice(0).forEach((notification) => notification.close()),
};
