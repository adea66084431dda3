export const points = {
  title: 'Points',
  award: '{{amount}} · {{source}}',
  entry: {
    exam: 'Self-check on {{date}}',
    questionnaire: 'Profile questionnaire: {{section}}',
    quiz: 'Quiz: {{title}}',
    streak: 'Streak bonus for {{month}}',
    redemption: 'Redeemed: {{title}}',
    refund: 'Refund: {{title}}',
  },
  sections: { about: 'About you', cycle: 'Cycle', history: 'Health history' },
  earned: 'Points earned',
  quietLead: 'Points:',
  quietAward: ' {{award}} ({{state}}).',
  refused: 'Not paid',
  refusals: {
    invalid_record: 'The server could not read this entry.',
    unknown_quiz: 'This quiz is no longer on the server.',
    not_earned: 'The server holds no record that earns these points.',
    streak_superseded: 'This streak has already been paid its bonus.',
    server_only: 'Only the server can make this kind of entry.',
  },
} as const;
