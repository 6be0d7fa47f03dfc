import { buildArticle } from '../../test/articles';
import {
  buildBike,
  buildSetup,
  COIL_SHOCK,
  HARDTAIL,
} from '../../test/records';
import {
  estimateReadingMinutes,
  groupByInitial,
  listAdjustableFields,
  splitFirstSection,
} from './articles';

describe('listAdjustableFields', () => {
  function listFieldNames(relatedParams, { bike, setup } = {}) {
    return listAdjustableFields(
      buildArticle({ relatedParams }),
      buildBike(bike),
      buildSetup(setup),
    ).map(field => field.name);
  }

  it('hides the shock of a hardtail', () => {
    expect(listFieldNames(['shockRebound', 'rearTirePsi'], HARDTAIL)).toEqual([
      'rearTirePsi',
    ]);
  });

  it('hides the air settings of a coil shock', () => {
    expect(
      listFieldNames(
        ['shockPsi', 'shockSpringRate', 'shockTokens'],
        COIL_SHOCK,
      ),
    ).toEqual(['shockSpringRate']);
  });

  it('shows the spring rate of a coil in place of its pressure', () => {
    expect(listFieldNames(['shockPsi'], COIL_SHOCK)).toEqual([
      'shockSpringRate',
    ]);
  });

  it('hides a high-speed dial that has no value', () => {
    expect(listFieldNames(['forkHsc', 'shockHsc'])).toEqual(['forkHsc']);
  });

  it('keeps a sag that has not been measured', () => {
    expect(
      listFieldNames(['forkSagMm'], { setup: { forkSagMm: null } }),
    ).toEqual(['forkSagMm']);
  });

  it('skips a misspelled setting', () => {
    expect(listFieldNames(['forkRebond', 'forkPsi'])).toEqual(['forkPsi']);
  });
});

it('groups titles from A to Z, whatever their case and accents', () => {
  const articles = ['Öhlins', 'Eye', '29er', 'e-MTB'].map(title => ({ title }));

  expect(groupByInitial(articles)).toEqual([
    { letter: '#', articles: [{ title: '29er' }] },
    { letter: 'E', articles: [{ title: 'e-MTB' }, { title: 'Eye' }] },
    { letter: 'O', articles: [{ title: 'Öhlins' }] },
  ]);
});

it('rounds the reading time of 200 words up to 2 minutes', () => {
  expect(estimateReadingMinutes({ body: 'word '.repeat(200) })).toBe(2);
});

it('splits a body before its first heading', () => {
  expect(splitFirstSection('1. Step\n## Why\nText\n## More')).toEqual([
    '1. Step',
    '## Why\nText\n## More',
  ]);
});
