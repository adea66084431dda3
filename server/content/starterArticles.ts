import type { EducationItem } from '../../src/rules';

export const STARTER_ARTICLES: Omit<EducationItem, 'id' | 'fetchedAt'>[] = [
  {
    code: 'know-your-usual',
    title: 'Get to know what is usual for you',
    url: 'https://www.nhs.uk/tests-and-treatments/how-to-check-your-breasts-or-chest/',
    topics: ['everyone'],
    summary:
      'Looking and feeling about once a month teaches you what is usual for you, so that a change stands out. Cover each breast from the collarbone to the bra line, and the armpit too. A self-check does not diagnose anything, and it replaces neither a mammogram nor a clinician’s examination.',
  },
  {
    code: 'changes-to-report',
    title: 'Changes to tell a clinician about',
    url: 'https://www.cdc.gov/breast-cancer/symptoms/index.html',
    topics: ['everyone'],
    summary:
      'Book an appointment for a new lump, thickening or swelling, a change in size or shape, dimpled or flaky skin, a nipple that newly turns in, fluid other than milk, or pain that persists. Do not wait for your next check or mammogram. If an area is hot, swollen or changed in colour, contact a clinician today.',
  },
  {
    code: 'lumps',
    title: 'If you find a lump',
    url: 'https://www.nhs.uk/symptoms/breast-lump/',
    topics: ['lump'],
    summary:
      'Most lumps are not cancer, but you cannot tell by feel: a cancer can be soft, round or painful. Book an appointment as soon as you can. Be ready to say where the lump is, when you first noticed it and whether its size has changed.',
  },
  {
    code: 'breast-pain',
    title: 'Breast pain and your cycle',
    url: 'https://www.nhs.uk/symptoms/breast-pain/',
    topics: ['breast_pain', 'periods'],
    summary:
      'Pain that follows the cycle is usually a dull ache in both breasts. It builds for up to two weeks before a period and then fades. Pain alone seldom means cancer. See a clinician if it is severe, stays in one spot, gets worse or is there every day for more than about two weeks. With a high fever, or an area that is hot, swollen or changed in colour, get advice today.',
  },
  {
    code: 'nipple-discharge',
    title: 'Fluid from a nipple',
    url: 'https://www.bedfordshirehospitals.nhs.uk/ms/breast-unit/breast-problems/nipple-discharge',
    topics: ['discharge'],
    summary:
      'Book an appointment for any fluid other than milk, with or without blood. Do not squeeze to look for it: many healthy breasts give a little that way, and squeezing keeps it coming. A clinician will ask whether it appears by itself, comes from one side and holds any blood.',
  },
  {
    code: 'skin-changes',
    title: 'Changes to skin and shape',
    url: 'https://www.cancer.org/cancer/types/breast-cancer/screening-tests-and-early-detection/breast-cancer-signs-and-symptoms.html',
    topics: ['skin_change'],
    summary:
      'Skin that is dimpled, puckered, flaky or thickened needs an appointment even when there is no lump. So does a sore, or a new change in shape. Redness can be hard to see on brown or black skin, so notice heat and swelling too. For those, or a change in colour, contact a clinician today.',
  },
  {
    code: 'cycle-basics',
    title: 'Counting your cycle',
    url: 'https://111.wales.nhs.uk/Encyclopaedia/p/article/periods,irregular/',
    topics: ['periods'],
    summary:
      'Day 1 is the first day of bleeding. Adult cycles usually last 21 to 35 days, with up to 7 days of bleeding. See a clinician if yours fall outside that, or if your pattern changes. Phases worked out from dates are estimates, so do not use them to prevent or plan a pregnancy.',
  },
  {
    code: 'heavy-periods',
    title: 'When a period is heavy',
    url: 'https://www.nhs.uk/conditions/heavy-periods/',
    topics: ['heavy_flow'],
    summary:
      'Signs include needing a new pad or tampon every hour or two, bleeding for more than 7 days, and clots larger than about 2.5 cm. See a clinician if heavy periods affect your life or have gone on a while, or if you bleed between periods. Call your emergency number if you need a fresh pad or tampon every hour for over two hours and also have chest pain, breathlessness or dizziness.',
  },
  {
    code: 'missed-periods',
    title: 'Missed periods',
    url: 'https://www.nhs.uk/symptoms/missed-or-late-periods/',
    topics: ['missed_periods'],
    summary:
      'Common reasons include pregnancy, stress, a change in weight, the pill, breastfeeding and the years before menopause. Book an appointment if you have missed three in a row.',
  },
  {
    code: 'pregnancy',
    title: 'Checking while pregnant',
    url: 'https://www.nhs.uk/symptoms/breast-lump/',
    topics: ['pregnancy'],
    summary:
      'Keep checking, on the same date each month. Pregnancy can make breasts painful, and it makes a cancer harder to spot early. Have any lump or other change looked at rather than waiting until after the birth.',
  },
  {
    code: 'breastfeeding',
    title: 'Checking while breastfeeding',
    url: 'https://www.nhs.uk/conditions/mastitis/',
    topics: ['breastfeeding'],
    summary:
      'Check once the breast has been emptied. Milk does not count as discharge, but have any lump or change looked at. Mastitis usually comes on quickly in one breast: contact a clinician today if an area is hot, swollen or changed in colour, or if you have breast pain with a fever.',
  },
  {
    code: 'hormonal-contraception',
    title: 'Hormonal contraception',
    url: 'https://doi.org/10.1371/journal.pmed.1004188',
    topics: ['contraception'],
    summary:
      'Hormonal contraception can cause breast pain. Current or recent use is also linked to a rise of about 20 to 30% in the chance of breast cancer. For the pill, that is about 8 extra cases in 100,000 women over 15 years when used at 16 to 20, and about 265 at 35 to 39. This has to be weighed against the benefits, so talk with a clinician before you change anything.',
  },
  {
    code: 'after-menopause',
    title: 'After menopause',
    url: 'https://www.nhs.uk/symptoms/post-menopausal-bleeding/',
    topics: ['menopause'],
    summary:
      'Breasts usually feel softer and less lumpy once periods stop. Pick a date that you will remember and check on it each month. Any vaginal bleeding after menopause needs an appointment, even a trace or pink or brown discharge, and even once. The cause is usually not serious, but it can be cancer.',
  },
  {
    code: 'after-surgery',
    title: 'Checking after surgery or with implants',
    url: 'https://fda.gov/medical-devices/breast-implants/breast-implant-associated-anaplastic-large-cell-lymphoma-bia-alcl',
    topics: ['surgery'],
    summary:
      'Keep checking both sides, with the whole scar, the armpits and above the collarbone. Report new bumps on the chest wall, thickening at the scar or redness away from it. With an implant, ask your surgeon to show you which part it is, and report lasting swelling or pain around it, even years later.',
  },
  {
    code: 'family-history',
    title: 'Breast cancer in the family',
    url: 'https://www.cdc.gov/breast-cancer/risk-factors/index.html',
    topics: ['family_history'],
    summary:
      'A mother, sister or daughter with breast cancer raises your own chance, more so if she was young. Your father’s side counts too, as do ovarian cancer and breast cancer in a close male relative. Ask a clinician about a screening plan of your own. Most women with breast cancer have no such close relative, so changes matter for everyone.',
  },
  {
    code: 'earlier-condition',
    title: 'After an earlier breast condition',
    url: 'https://www.cdc.gov/breast-cancer/risk-factors/index.html',
    topics: ['prior_condition'],
    summary:
      'Having had breast cancer raises the chance of another, and so do certain benign conditions. Much depends on what a biopsy showed, so ask your clinician what your own result means and what follow-up suits you.',
  },
  {
    code: 'mammograms',
    title: 'When mammograms are offered',
    url: 'https://www.uspreventiveservicestaskforce.org/uspstf/recommendation/breast-cancer-screening',
    topics: ['screening_age'],
    summary:
      'Advice for women at average risk differs by country. In the US, the Preventive Services Task Force advises one every two years from 40 to 74, and the American Cancer Society one a year from 45 to 54, with the choice to start at 40, and then one every year or two. In England, the NHS first invites women between 50 and 53, then every three years until 71. If you notice a change, do not wait for an invitation.',
  },
  {
    code: 'breast-clinic',
    title: 'What happens at a breast clinic',
    url: 'https://www.cht.nhs.uk/services/clinical-services/cancer-services/breast-cancer-services/what-happens-at-your-breast-clinic-appointment',
    topics: ['breast_clinic'],
    summary:
      'Your clinician may refer you to a breast clinic. One visit there may combine an examination, a mammogram or an ultrasound, and a needle sample. It can take some hours, and you may bring someone. Expect questions about your family history, the pill or menopausal hormones, and any earlier breast surgery.',
  },
  {
    code: 'waiting-for-a-result',
    title: 'Waiting for tests or a result',
    url: 'https://www.cancerresearchuk.org/about-cancer/breast-cancer/getting-diagnosed/referral-specialist',
    topics: ['waiting_for_result'],
    summary:
      'Most people who are referred to a breast clinic do not have cancer. Ask your clinician when to expect the appointment or the result, and ask again if that day passes. While you wait, any new change should still be examined.',
  },
];
