interface Source {
  publisher: string;
  title: string;
  url: string;
}

/** Every outside address that is built into the app. */
export const SOURCES = {
  acsFixedFactors: {
    publisher: 'American Cancer Society',
    title: 'Breast Cancer Risk Factors You Cannot Change',
    url: 'https://www.cancer.org/cancer/types/breast-cancer/risk-and-prevention/breast-cancer-risk-factors-you-cannot-change.html',
  },
  acsScreening: {
    publisher: 'American Cancer Society',
    title: 'Recommendations for the Early Detection of Breast Cancer',
    url: 'https://www.cancer.org/cancer/types/breast-cancer/screening-tests-and-early-detection/american-cancer-society-recommendations-for-the-early-detection-of-breast-cancer.html',
  },
  cdcFactors: {
    publisher: 'CDC',
    title: 'Breast Cancer Risk Factors',
    url: 'https://www.cdc.gov/breast-cancer/risk-factors/index.html',
  },
  komenAlcohol: {
    publisher: 'Susan G. Komen',
    title: 'Breast Cancer Risk Factors: Alcohol',
    url: 'https://www.komen.org/breast-cancer/risk-factor/alcohol-consumption/',
  },
  komenDensity: {
    publisher: 'Susan G. Komen',
    title: 'Dense breasts',
    url: 'https://www.komen.org/blog/youre-not-too-young-dense-breasts',
  },
  lancetFamily: {
    publisher: 'The Lancet, 2001',
    title: 'Familial breast cancer, a reanalysis of 52 studies',
    url: 'https://richarddollconsortium.org/publications/38076',
  },
  nciAge: {
    publisher: 'National Cancer Institute',
    title: 'Breast Cancer Risk in American Women',
    url: 'https://www.cancer.gov/types/breast/risk-fact-sheet',
  },
  nhsScreening: {
    publisher: 'NHS',
    title: 'Who breast screening is for',
    url: 'https://www.nhs.uk/tests-and-treatments/breast-screening-mammogram/who-breast-screening-is-for/',
  },
  plosContraception: {
    publisher: 'PLOS Medicine, 2023',
    title: 'Hormonal contraceptives and breast cancer risk',
    url: 'https://doi.org/10.1371/journal.pmed.1004188',
  },
  uspstfScreening: {
    publisher: 'US Preventive Services Task Force',
    title: 'Breast Cancer: Screening',
    url: 'https://www.uspreventiveservicestaskforce.org/uspstf/recommendation/breast-cancer-screening',
  },
  whoFacts: {
    publisher: 'World Health Organization',
    title: 'Breast cancer fact sheet',
    url: 'https://www.who.int/news-room/fact-sheets/detail/breast-cancer',
  },
} as const satisfies Record<string, Source>;

export type SourceName = keyof typeof SOURCES;
