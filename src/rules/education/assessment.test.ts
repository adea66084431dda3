import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { STARTER_ARTICLES } from '../../../server/content/starterArticles';
import { aProfile } from '../../../testing/builders';
import { rankArticles } from './articles';
import { assess, FACTORS } from './assessment';
import { SOURCES } from './sources';

const TODAY = '2027-03-08';
const assessmentOf = (fields = {}) =>
  assess(aProfile({ birthYear: 1982, familyHistory: false, priorBreastCondition: false, ...fields }), TODAY);

describe('assess', () => {
  test.each(['birthYear', 'familyHistory', 'priorBreastCondition', 'lastPeriodStart'])('waits for %s', (field) => {
    expect(assessmentOf({ [field]: null })).toBeNull();
  });

  test.each([
    [{}, ['noFamilyHistory'], false],
    [{ familyHistory: true }, ['familyHistory'], true],
    [{ priorBreastCondition: true }, ['noFamilyHistory', 'priorCondition'], true],
    [{ periodStatus: 'menopause', lastPeriodStart: null }, ['noFamilyHistory', 'afterMenopause'], false],
    [{ periodStatus: 'paused', pauseReason: 'contraception' }, ['noFamilyHistory', 'contraception'], false],
    [{ periodStatus: 'periods', pauseReason: 'contraception' }, ['noFamilyHistory'], false],
  ])('explains %j with %j', (fields, personal, needsOwnPlan) => {
    const assessment = assessmentOf(fields);
    expect(assessment).toMatchObject({ personal, needsOwnPlan });
    expect(assessment.general.filter((factor) => personal.includes(factor))).toEqual([]);
  });

  test('does not read cycle or period length', () => {
    expect(assessmentOf({ cycleLength: 21, periodLength: 10 })).toEqual(assessmentOf({ cycleLength: 45 }));
  });

  test.each([
    [18, []],
    [30, []],
    [31, [30, 40]],
    [40, [40]],
    [49, [40, 50]],
    [79, [70]],
    [80, []],
  ])('a woman who turns %i gets the figures for ages %j', (age, ages) => {
    expect(assessmentOf({ birthYear: 2027 - age }).chances.map((chance) => chance.age)).toEqual(ages);
  });
});

describe('articles', () => {
  test('follow the order of her topics, each with the topic that suggests it', () => {
    const ranked = rankArticles(STARTER_ARTICLES, ['lump', 'periods', 'everyone']);

    expect(ranked.slice(0, 3).map(({ article, topic }) => [article.code, topic])).toEqual([
      ['lumps', 'lump'],
      ['cycle-basics', 'periods'],
      ['breast-pain', 'periods'],
    ]);
    expect(ranked).toHaveLength(STARTER_ARTICLES.length);
    expect(ranked.at(-1).topic).toBeNull();
  });

  test('cover every factor', () => {
    const covered = STARTER_ARTICLES.flatMap(({ topics }) => topics);
    expect(covered).toEqual(expect.arrayContaining(Object.values(FACTORS).map(({ topic }) => topic)));
  });
});

describe('addresses', () => {
  test('are all https', () => {
    const addresses = [...Object.values(SOURCES), ...STARTER_ARTICLES].map(({ url }) => url);
    expect(addresses.filter((url) => new URL(url).protocol !== 'https:')).toEqual([]);
  });

  test('are written in one table, and nowhere else in the app', () => {
    const root = path.join(__dirname, '..', '..', '..');
    const filesWithAddresses = ['app', 'src']
      .flatMap((folder) => readdirSync(path.join(root, folder), { recursive: true }).map((file) => `${folder}/${file}`))
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .filter((file) => /https?:\/\/(?!www\.w3\.org\/)\w/.test(readFileSync(path.join(root, file), 'utf8')));

    expect(filesWithAddresses).toEqual(['src/rules/education/sources.ts']);
  });
});
