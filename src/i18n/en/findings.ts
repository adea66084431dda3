export const findings = {
  names: {
    lasting_pain: 'Breast pain 14 days in a row',
    bleeding_after_menopause: 'Bleeding after menopause',
    bleeding_in_pregnancy: 'Bleeding in pregnancy',
    moderate_symptom: 'Moderate {{symptom}}',
    texture_note: 'Note about texture',
    heavy_flow: 'Heavy flow',
    spotting: 'Bleeding between periods',
    long_period: 'Period longer than 7 days',
    missed_periods: 'No period logged for 90 days',
  },
  lump: 'Lump {{number}}',
  onSide: { right: '{{name}}, right side', left: '{{name}}, left side', both: '{{name}}, both sides' },
  advice: {
    urgent: {
      title: 'Contact a clinician today',
      text: 'Heat, a change of colour or fever should not wait, even without a lump.',
    },
    bleeding_in_pregnancy: {
      title: 'Contact a midwife or clinician today',
      text: 'Report any bleeding in pregnancy at once. Heavy bleeding, clots or sharp pain that does not stop is an emergency: call your emergency number.',
    },
    book: {
      title: 'Contact a clinician',
      text: 'Book an appointment as soon as you can. Do not wait for your next check or mammogram.',
    },
    alsoMention: 'Tell them about this too:',
  },
  info: {
    title: 'For your information',
    mention: 'Mention this when you speak to a clinician.',
    soreness:
      'See a clinician if it gets worse, stays in one spot, disrupts your day or is there daily for about two weeks.',
    swelling: 'See a clinician if it does not settle, gets worse or is more on one side.',
    texture_note:
      'The app does not read your note. See a clinician if it describes a lump, thickening or anything new.',
    heavy_flow:
      'See a clinician if heavy periods affect your life or have gone on a while. Call your emergency number if you need a fresh pad or tampon hourly for over 2 hours and feel dizzy or breathless, or have chest pain.',
    spotting: 'If this was bleeding between periods or after sex, see a clinician about it.',
    long_period:
      'Periods usually last up to 7 days. See a clinician if yours ran longer, or if your pattern has changed.',
    missed_periods: 'If you have had a period, log it. If you have missed three in a row, book an appointment.',
  },
  standing: {
    urgent: 'Contact a clinician today',
    see_clinician: 'Contact a clinician',
    book: 'Book an appointment',
    monitor: 'Check again soon',
    still_open: 'Contact a clinician',
    following: 'Keep following it',
    calm: 'Keep checking monthly',
  },
  changes: {
    sentence: '{{label}}: {{items}}.',
    first: 'There is no earlier baseline to compare this check with.',
    none: 'Tenderness, swelling and pain match your baseline.',
    lower: 'Tenderness, swelling and pain: at or below baseline.',
    some: 'Since your baseline',
    more: 'and {{count}} more',
    up: '{{symptom}} up from {{from}} to {{to}}',
    down: '{{symptom}} down from {{from}} to {{to}}',
  },
} as const;
