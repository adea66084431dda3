export const flagEdits = {
  title: 'This removes a warning',
  message: 'Go on only if the earlier entry was a mistake. Otherwise this advice still holds.',
  confirm: 'It was a mistake',
} as const;
