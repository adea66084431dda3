export const quiz = {
  new: 'New quiz: {{title}}',
  offer_one: '{{count}} question · up to {{points}} points',
  offer_other: '{{count}} questions · up to {{points}} points',
} as const;
