export const check = {
  start: 'Start self-check',
  resume: 'Resume check',
  steps: {
    intro: 'Before you start',
    'right-video': 'Right side: video',
    'right-questions': 'Right side: questions',
    'right-map': 'Right side: body map',
    'left-video': 'Left side: video',
    'left-questions': 'Left side: questions',
    'left-map': 'Left side: body map',
    review: 'Review your answers',
  },
} as const;
