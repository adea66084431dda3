import type { Factor } from '@/rules/assessment';

export const assessment = {
  subtitle: 'Information, not a score or a diagnosis',
  gate: {
    title: 'Complete your profile first',
    text: 'The Assessment chooses its explanations from your profile. It still needs:',
    action: 'Complete profile',
  },
  opening: {
    title: 'Before you read on',
    text: 'Most women have some risk factor, and most never get breast cancer. Yet about half of cases arise in women with no particular risk factor beyond their sex and age. So a change matters, whatever you read here.',
    flagged:
      'Nothing on this page explains what you recorded or makes it safe to wait. About half of breast cancers arise in women with no particular risk factor beyond their sex and age.',
  },
  personal: 'From your profile',
  general: 'What your profile does not ask',
  sources_one: 'Source',
  sources_other: 'Sources',
  source: '{{publisher}}: {{title}}',
  related: 'Related articles',
  relatedTo: 'Related articles: {{title}}',
  yourAge: 'You turn {{age}} this year',
  chances: {
    lifetime: 'About 1 in 8 women in the US is diagnosed at some point in her life, so about 7 in 8 are not.',
    intro: 'The chance of a diagnosis within ten years, as a US average and not as your own:',
    row: 'From age {{age}}: {{percent}}%, or about 1 in {{oneIn}}',
  },
  factors: {
    age: {
      title: 'Age',
      text: 'The chance of breast cancer rises with age, and most diagnoses come after 50. A change needs a clinician at any age.',
    },
    familyHistory: {
      title: 'Family history',
      because: 'You answered yes',
      text: 'With one mother, sister or daughter who had breast cancer, the risk is about 1.8 times that of a woman with none. With two it is about 2.9 times, and it is higher when the relative was young. Your father’s side counts too, as do ovarian cancer and breast cancer in a close male relative.\nAbout 5 to 10% of breast cancers are hereditary. One yes cannot tell which case is yours, so ask a clinician about a screening plan of your own.',
    },
    noFamilyHistory: {
      title: 'Family history',
      because: 'You answered no',
      text: 'Having no family history does not rule breast cancer out. Only about 13% of women who get it have a mother, sister or daughter who had it.\nYour father’s side counts too, as do ovarian cancer and breast cancer in a close male relative. Tell a clinician if you learn of any.',
    },
    priorCondition: {
      title: 'An earlier breast condition',
      because: 'You answered yes',
      text: 'Having had breast cancer raises the chance of another, and so do certain benign conditions. Much depends on what a biopsy showed, which this app does not know. Ask your clinician what your own diagnosis means and what follow-up suits you.',
    },
    afterMenopause: {
      title: 'After menopause',
      because: 'You are past menopause',
      text: 'Excess weight after menopause raises the risk. So does hormone therapy with oestrogen and progestin, when taken for more than five years. If you take it, talk with your clinician before you change anything.',
    },
    contraception: {
      title: 'Hormonal contraception',
      because: 'Contraception has paused your periods',
      text: 'Current or recent use of a hormonal method is linked to a risk about 20 to 30% higher than it would otherwise be. For the pill, that is about 8 extra cases in 100,000 women over 15 years when it is used at 16 to 20, and about 265 when used at 35 to 39.\nThis has to be weighed against the benefits, so talk with a clinician before you change anything.',
    },
    reproductiveHistory: {
      title: 'Periods, pregnancy and past treatment',
      text: 'A first period before 12 and menopause after 55 each raise the risk. So do a first pregnancy after 30, no full-term pregnancy, not breastfeeding, and radiotherapy to the chest before 30.\nThe cycle dates in your profile only estimate your phases, and play no part here.',
    },
    density: {
      title: 'Dense breasts',
      text: 'Only a mammogram shows whether breasts are dense; you cannot tell by touch. Dense tissue raises the risk, and can hide a tumour on the image. It is found in 50 to 60% of women aged 40 to 44, and in 20 to 30% at 70 to 74.',
    },
    habits: {
      title: 'Alcohol and activity',
      text: 'Each daily drink raises the risk by about 7% of what it would otherwise be, and two or three a day by about 20%. Being inactive raises it too.',
    },
  } satisfies Record<Factor, { title: string; because?: string; text: string }>,
  screening: {
    title: 'Mammograms',
    intro:
      'This advice is for women at average risk who have no symptoms, and it differs by country. If you notice a change, do not wait for your next mammogram.',
    ownPlan: 'With the history in your profile it may not fit you, so ask a clinician for a plan of your own.',
    uspstfScreening: {
      title: 'United States: Preventive Services Task Force',
      text: 'Every two years from 40 through 74. It finds too little evidence to advise from 75.',
    },
    acsScreening: {
      title: 'United States: American Cancer Society',
      text: 'Yearly from 40 to 44 if you choose, and yearly from 45 to 54. From 55, every one or two years, while your health is good and you can expect to live ten years or more.',
    },
    nhsScreening: {
      title: 'England: NHS',
      text: 'A first invitation between 50 and 53, then one every three years until you turn 71. After that you can ask for one.',
    },
  },
} as const;
