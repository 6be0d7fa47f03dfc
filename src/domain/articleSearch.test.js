import { buildArticle, loadArticles } from '../../test/articles';
import {
  buildExcerpt,
  extendSearchIndex,
  searchArticles,
} from './articleSearch';

function searchIds(query, articles = loadArticles()) {
  return searchArticles(articles, query).map(result => result.article.id);
}

describe('searchArticles', () => {
  it.each([
    ['sag', 'sag'],
    ['  REBOUND ', 'rebound'],
    ['stict', 'stiction'],
    ['stanchon', 'stanchion'],
    ['oring', 'o-ring'],
    ['emtb motor', 'motor-and-battery'],
    ['tyre pressure', 'tire-pressure'],
    ['volume spacers', 'volume-spacer'],
    ['leaking oil', 'suspension-leaks-oil'],
    ['bouncing', 'bike-feels-bouncy'],
    ['won’t extend', 'suspension-stays-down'],
    ['What should I do when my fork dives?', 'fork-dives'],
    ['fork feels horribly harsh', 'fork-feels-harsh'],
  ])('puts the best match for "%s" first: %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('finds each shipped article among the first three results for its title', () => {
    const missingArticles = loadArticles().filter(
      ({ id, title }) => !searchIds(title).slice(0, 3).includes(id),
    );

    expect(missingArticles).toEqual([]);
  });

  it('ranks a title above a body', () => {
    const articles = [
      buildArticle({ id: 'body', body: 'Mud, mud and more mud.' }),
      buildArticle({ id: 'title', title: 'Riding in mud' }),
    ];

    expect(searchIds('mud', articles)).toEqual(['title', 'body']);
  });

  it('leaves out near spellings when the word itself is found', () => {
    const articles = [
      buildArticle({ id: 'shock', title: 'Shock' }),
      buildArticle({ id: 'stock', title: 'Stock' }),
    ];

    expect(searchIds('shock', articles)).toEqual(['shock']);
  });

  it('treats a lone stop word as a prefix', () => {
    expect(searchIds('to', [buildArticle({ title: 'Torque' })])).toEqual([
      'example',
    ]);
  });

  it('finds the articles that a partial index lacks', () => {
    const articles = [
      buildArticle({ id: 'first', title: 'Mud' }),
      buildArticle({ id: 'second', body: 'Mud.' }),
    ];
    extendSearchIndex(articles, 1);

    expect(searchIds('mud', articles)).toEqual(['first', 'second']);
  });

  it('ignores link targets', () => {
    const article = buildArticle({ body: 'See [this](article:preload).' });

    expect(searchIds('preload', [article])).toEqual([]);
  });

  it.each(['', '(*[', 'xylophone'])('finds nothing for "%s"', query => {
    expect(searchIds(query)).toEqual([]);
  });
});

describe('buildExcerpt', () => {
  const article = buildArticle({
    title: 'Noises',
    summary: 'Find the source.',
    body: '## Steps\n\n1. Wash it. **Grease** a [creaking](article:pivot) pivot. Ride.',
  });
  const getSegments = query =>
    buildExcerpt(searchArticles([article], query)[0]);
  const joinText = segments => segments.map(({ text }) => text).join('');

  it('gives the summary when the title matches', () => {
    expect(joinText(getSegments('noise'))).toBe('Find the source.');
  });

  it('gives the matching sentence of the body without its markup', () => {
    expect(joinText(getSegments('creak'))).toBe('Grease a creaking pivot.');
  });

  it('marks the word that matched', () => {
    expect(getSegments('creak').filter(segment => segment.isMatch)).toEqual([
      { text: 'creaking', isMatch: true },
    ]);
  });
});
