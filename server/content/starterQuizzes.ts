import type { Quiz } from '../../src/rules';

export const STARTER_QUIZZES: Omit<Quiz, 'publishedAt'>[] = [
  {
    id: 'starter-checking',
    title: 'How to check',
    questions: [
      {
        text: 'Which part of your hand do you feel with?',
        options: ['The tips of your fingers', 'The flat pads of your three middle fingers', 'Your palm'],
        correctIndex: 1,
        explanation:
          'Move the flat pads of your three middle fingers in slow, overlapping circles, each the size of a coin.',
      },
      {
        text: 'How much of your chest does a check cover?',
        options: [
          'Around the nipple',
          'The round part of the breast',
          'Collarbone to bra line, and breastbone to armpit',
        ],
        correctIndex: 2,
        explanation: 'Cover all of that area, and feel the armpit itself too.',
      },
      {
        text: 'How hard do you press on each spot?',
        options: ['Lightly, then a little harder, then firmly', 'Only lightly', 'As hard as you can'],
        correctIndex: 0,
        explanation:
          'Light pressure reaches just under the skin, medium goes deeper, and firm reaches the tissue by the ribs.',
      },
      {
        text: 'If you have periods, when is a check usually most comfortable?',
        options: ['Just before a period', 'On the first day of a period', 'A few days after bleeding ends'],
        correctIndex: 2,
        explanation:
          'Breasts are least tender then. Without periods, pick a date that you will remember and keep to it.',
      },
      {
        text: 'What is a self-check for?',
        options: [
          'Replacing a mammogram',
          'Learning what is usual for you, so that you notice a change',
          'Ruling out cancer',
        ],
        correctIndex: 1,
        explanation:
          'It helps you notice and describe a change. It replaces neither a mammogram nor a clinician’s examination.',
      },
    ],
  },
  {
    id: 'starter-changes',
    title: 'Changes worth a call',
    questions: [
      {
        text: 'You find a new lump. It is soft and a little sore. What next?',
        options: ['Book an appointment now', 'Wait for next month’s check', 'Nothing, since it is soft'],
        correctIndex: 0,
        explanation: 'Most lumps are not cancer, but the feel of one rules nothing out. Have any new lump looked at.',
      },
      {
        text: 'Part of one breast is hot and swollen, and you have no fever. When do you contact a clinician?',
        options: ['Only if a fever starts', 'After your next period', 'Today'],
        correctIndex: 2,
        explanation: 'An area that is hot, swollen or changed in colour needs urgent advice, with or without a fever.',
      },
      {
        text: 'You notice dimpled skin soon after a mammogram that found nothing. What next?',
        options: ['Wait for the next mammogram', 'Book an appointment now', 'Check again in six months'],
        correctIndex: 1,
        explanation: 'A recent mammogram is no reason to ignore a change.',
      },
      {
        text: 'About how many women with breast cancer first came with something other than a lump?',
        options: ['1 in 6', '1 in 100', '1 in 1,000'],
        correctIndex: 0,
        explanation: 'In a study of 2,316 women it was about 1 in 6. Changes to the nipple, skin or shape matter too.',
      },
      {
        text: 'How do you check your nipples?',
        options: ['Squeeze each one firmly', 'Look, without squeezing', 'Leave them out'],
        correctIndex: 1,
        explanation:
          'Look for a new inward turn, a rash or fluid. Squeezing can draw fluid from a healthy breast and keep it coming.',
      },
    ],
  },
  {
    id: 'starter-cycle',
    title: 'Your cycle and your breasts',
    questions: [
      {
        text: 'Which day is day 1 of a cycle?',
        options: ['The day after bleeding ends', 'The day of ovulation', 'The first day of bleeding'],
        correctIndex: 2,
        explanation: 'A cycle starts on the first day of bleeding and ends the day before the next period.',
      },
      {
        text: 'Which of these best describes pain that follows the cycle?',
        options: [
          'A dull ache in both breasts that fades with a period',
          'Burning in one spot all month',
          'Pain that grows week after week',
        ],
        correctIndex: 0,
        explanation:
          'It can build for up to two weeks before a period. See a clinician about pain that stays in one spot or gets worse.',
      },
      {
        text: 'Can a calendar tell you the day that you ovulate?',
        options: ['Yes, it is always day 14', 'No, it can only estimate', 'Yes, if your periods are regular'],
        correctIndex: 1,
        explanation:
          'The timing is hard to predict even in regular cycles. Never use this calendar to prevent or plan a pregnancy.',
      },
      {
        text: 'Which of these is a sign of a heavy period?',
        options: [
          'Bleeding for four days',
          'A headache on the first day',
          'Needing a new pad or tampon every hour or two',
        ],
        correctIndex: 2,
        explanation:
          'So is bleeding for more than 7 days. See a clinician if heavy periods affect your life or have gone on a while.',
      },
      {
        text: 'After menopause you notice a trace of bleeding, just once. What next?',
        options: ['Book an appointment', 'Wait to see if it happens again', 'Nothing, since it was only a trace'],
        correctIndex: 0,
        explanation:
          'Any bleeding after menopause needs a check. The cause is usually not serious, but it can be cancer.',
      },
    ],
  },
];
