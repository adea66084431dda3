import type { Factor } from '@/rules/education/assessment';

export const assessment = {
  subtitle: 'Information, not a score or a diagnosis',
  gate: {
    title: 'Complete your profile first',
    text: 'Your answers decide what is explained here. Still missing:',
    action: 'Complete profile',
  },
  opening: {
    title: 'Before you read on',
    gist: 'Most women have some risk factor, and most never get breast cancer. Yet about half of cases arise with no particular risk factor beyond sex and age. So a change matters, whatever you read here.',
  },
  openingWithConcern: {
    title: 'Before you read on',
    gist: 'Nothing on this page explains what you recorded or makes it safe to wait.',
    details: ['About half of breast cancers arise with no particular risk factor beyond sex and age.'],
  },
  personal: 'From your profile',
  general: 'Other risk factors',
  sources_one: 'Source',
  sources_other: 'Sources',
  related: 'Related articles',
  relatedTo: 'Related articles: {{subject}}',
  yourAge: 'You turn {{age}} this year',
  chances: {
    lifetime: 'About 1 in 8 women in the US is diagnosed at some point in her life, so about 7 in 8 are not.',
    intro: 'The rough chance of a diagnosis within ten years, as a US average and not as your own:',
    from: 'From age {{age}}',
    value: '1 in {{oneIn}} ({{percent}}%)',
  },
  factors: {
    age: {
      title: 'Age',
      gist: 'The chance of breast cancer rises with age, and most diagnoses come after 50. A change needs a clinician at any age.',
    },
    familyHistory: {
      title: 'Family history',
      because: 'You answered yes',
      gist: 'A family history can raise your risk. One yes cannot tell by how much, so ask a clinician about a screening plan of your own.',
      details: [
        'With one mother, sister or daughter who had breast cancer, the risk is about 1.8 times that of a woman with none. With two it is about 2.9 times, and with more about 3.9. It is higher when the relative was young.',
        'Your father’s side counts too, as do ovarian cancer and breast cancer in a close male relative. About 5 to 10% of breast cancers are hereditary.',
      ],
    },
    noFamilyHistory: {
      title: 'Family history',
      because: 'You answered no',
      gist: 'Having no family history does not rule breast cancer out. Only about 13% of women who get it have a mother, sister or daughter who had it.',
      details: [
        'Your father’s side counts too, as do ovarian cancer and breast cancer in a close male relative. Tell a clinician if you learn of any.',
      ],
    },
    priorCondition: {
      title: 'An earlier breast condition',
      because: 'You answered yes',
      gist: 'Ask your clinician what your own diagnosis means and what follow-up suits you.',
      details: [
        'Having had breast cancer raises the chance of another, and so do certain benign conditions. Much depends on what a biopsy showed, which this app does not know.',
      ],
    },
    afterMenopause: {
      title: 'Weight and hormone therapy',
      because: 'You are past menopause',
      gist: 'Excess weight after menopause raises the risk. So does hormone therapy with oestrogen and progestin.',
      details: [
        'The CDC singles out use for more than five years. If you take it, talk with your clinician before you change anything.',
      ],
    },
    contraception: {
      title: 'Hormonal contraception',
      because: 'You use contraception',
      gist: 'It is linked to a higher risk, which has to be weighed against its benefits. Talk with a clinician before you change anything.',
      details: [
        'With current or recent use, the risk is about 20 to 30% higher than it would otherwise be. For the pill, that is about 8 extra cases in 100,000 women over 15 years when it is used at ages 16 to 20, and about 265 at 35 to 39.',
      ],
    },
    reproductiveHistory: {
      title: 'Periods, pregnancy and past treatment',
      gist: 'A first period before 12 and menopause after 55 each raise the risk.',
      details: [
        'So do a first pregnancy after 30, no full-term pregnancy, not breastfeeding, and radiotherapy to the chest before 30.',
        'The cycle dates in your profile only estimate your phases, and play no part here.',
      ],
    },
    density: {
      title: 'Dense breasts',
      gist: 'Dense tissue raises the risk, and can hide a tumour on a mammogram.',
      details: [
        'A mammogram shows whether breasts are dense; you cannot tell by touch. Of women aged 40 to 44, 50 to 60% have them; at 70 to 74, 20 to 30%.',
      ],
    },
    habits: {
      title: 'Alcohol and activity',
      gist: 'Drinking alcohol and being inactive each raise the risk.',
      details: [
        'Each daily drink adds about 7% of what the risk would otherwise be, and two or three a day about 20%.',
      ],
    },
  } satisfies Record<Factor, object>,
  screening: {
    title: 'Mammograms',
    intro:
      'This advice is for women at average risk who have no symptoms, and it differs by country. If you notice a change, do not wait for your next mammogram.',
    ownPlan: 'With the history in your profile it may not fit you, so ask a clinician for a plan of your own.',
    uspstfScreening: {
      title: 'United States: Task Force',
      gist: 'Every two years from 40 through 74.',
      details: ['The Task Force finds too little evidence to advise from 75.'],
    },
    acsScreening: {
      title: 'United States: Cancer Society',
      gist: 'Yearly from 40 to 44 if you choose, yearly from 45 to 54, then every one or two years.',
      details: ['Carry on while your health is good and you can expect to live ten years or more.'],
    },
    nhsScreening: {
      title: 'England: NHS',
      gist: 'A first invitation between 50 and 53, then one every three years until you turn 71.',
      details: ['After that you can ask for one.'],
    },
  },
} as const;
