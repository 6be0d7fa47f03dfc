import { describe, expect, it } from 'vitest';

import {
  DEFAULT_ARTICLE_DIRECTORY,
  importArticles,
} from '../../src/services/articles/importArticles.js';
import { startTestServer } from '../support/testServer.js';

// The ids that the app opens directly. docs/articles.md lists them for editors.
const LINKED_IDS_BY_KIND = {
  tip: [
    'set-your-sag',
    'set-your-rebound',
    'set-your-compression',
    'tune-with-spacers',
    'choose-tire-pressure',
    'ride-in-the-wet',
    'counting-clicks',
    'read-a-factory-chart',
    'tune-by-bracketing',
  ],
  glossary: [
    'air-pressure',
    'second-air-chamber',
    'spring-rate',
    'sag',
    'volume-spacer',
    'rebound',
    'high-speed-rebound',
    'low-speed-compression',
    'high-speed-compression',
    'click-origin',
    'tire-pressure',
  ],
  problem: [
    'fork-feels-harsh',
    'rear-feels-harsh',
    'bottoming-out',
    'not-using-full-travel',
    'fork-dives',
    'rear-wallows',
    'bike-feels-bouncy',
    'suspension-packs-down',
    'low-grip',
    'rim-strikes',
    'rear-kicks-on-jumps',
  ],
  manual: [
    'fork-lower-legs',
    'fork-full-service',
    'shock-air-can',
    'shock-full-service',
    'dropper-post',
    'chain-wear',
    'drivetrain-clean',
    'brake-pads',
    'brake-bleed',
    'tire-sealant',
    'pivot-bearings',
    'bolt-check',
    'motor-and-battery',
  ],
};

const PSI_PER_BAR = 14.504;
const PRESSURE_PAIR_PATTERN =
  /(?<psi>[\d.]+) psi \((?<bar>\d+\.(?<decimals>\d+)) bar\)/g;

const { api, pool } = await startTestServer();
await importArticles(pool, DEFAULT_ARTICLE_DIRECTORY);
const { body: allArticles } = await api.get('/articles').expect(200);

function getArticles(kind) {
  return allArticles.filter(article => article.kind === kind);
}

function findIds(articles, predicate) {
  return articles.filter(predicate).map(article => article.id);
}

function hasWrongPressureConversion({ body }) {
  return [...body.matchAll(PRESSURE_PAIR_PATTERN)].some(
    ({ groups: { psi, bar, decimals } }) =>
      (Number(psi) / PSI_PER_BAR).toFixed(decimals.length) !== bar,
  );
}

describe('coverage', () => {
  it.each([
    [12, 'tip'],
    [40, 'glossary'],
    [14, 'problem'],
  ])('has at least %i articles of kind %s', (minimumCount, kind) => {
    expect(getArticles(kind).length).toBeGreaterThanOrEqual(minimumCount);
  });

  it.each(Object.entries(LINKED_IDS_BY_KIND))(
    'has every %s article that the app links to',
    (kind, expectedIds) => {
      const ids = getArticles(kind).map(article => article.id);

      expect(ids).toEqual(expect.arrayContaining(expectedIds));
    },
  );

  it('lists the sag tip first', () => {
    expect(getArticles('tip')[0].title).toBe('Set your sag step by step');
  });
});

describe('bodies', () => {
  it.each([
    ['a heading other than level 2', /^(#|#{3,}) /m],
    ['an image', /!\[/],
    ['code', /`/],
    ['HTML', /<\/?[a-z]/i],
    ['an external link', /\]\((?!article:)/],
    ['a nested list', /^ +(-|\d+\.) /m],
    ['a table of more than 3 columns', /^(\|[^|\n]*){4,}\|$/m],
  ])('never contain %s', (description, pattern) => {
    expect(findIds(allArticles, ({ body }) => pattern.test(body))).toEqual([]);
  });

  it.each([
    [
      'faster or softer with clockwise',
      /(faster|softer)[^.,|\n]*,\** clockwise/,
    ],
    [
      'slower or firmer with counter-clockwise',
      /(slower|firmer)[^.,|\n]*,\** counter-clockwise/,
    ],
  ])('never pair %s', (description, pattern) => {
    expect(findIds(allArticles, ({ body }) => pattern.test(body))).toEqual([]);
  });

  it('convert psi to bar correctly', () => {
    expect(findIds(allArticles, hasWrongPressureConversion)).toEqual([]);
  });
});

describe('problem guides', () => {
  const problems = getArticles('problem');

  it('have a title that continues a sentence', () => {
    const pattern = /^([a-z]|I\b)[^.?…]+$/;

    expect(findIds(problems, ({ title }) => !pattern.test(title))).toEqual([]);
  });

  it('start with ordered steps', () => {
    expect(findIds(problems, ({ body }) => !body.startsWith('1. '))).toEqual(
      [],
    );
  });

  it('name the affected settings', () => {
    expect(
      findIds(problems, ({ relatedParams }) => relatedParams.length === 0),
    ).toEqual([]);
  });
});

describe('manuals', () => {
  const manuals = getArticles('manual');

  it.each([
    ['start with a safety warning', /^## Safety first\n\n> /],
    ['have numbered steps', /^## Steps\n[^#]*^1\. /m],
    ['say when to go to a workshop', /^## When to go to a workshop$/m],
  ])('%s', (description, pattern) => {
    expect(findIds(manuals, ({ body }) => !pattern.test(body))).toEqual([]);
  });

  it('list their tools', () => {
    expect(findIds(manuals, ({ tools }) => tools.length === 0)).toEqual([]);
  });

  it('give a duration', () => {
    expect(
      findIds(manuals, ({ durationMinutes }) => durationMinutes === null),
    ).toEqual([]);
  });

  it('state no torque or oil volume', () => {
    const pattern = /\d ?(Nm|in-lb|ml|cc)\b/i;

    expect(findIds(manuals, ({ body }) => pattern.test(body))).toEqual([]);
  });

  it('warn first to let all the air out where an air spring is opened', () => {
    const pattern = /^## Safety first\n\n> Let all the air out/;

    expect(findIds(manuals, ({ body }) => pattern.test(body))).toEqual(
      expect.arrayContaining(['fork-lower-legs', 'shock-air-can']),
    );
  });

  it('say what to ask for dampers, brake bleeds and motors', () => {
    expect(
      findIds(manuals, ({ body }) => body.includes('## What to ask')),
    ).toEqual([
      'fork-full-service',
      'shock-full-service',
      'brake-bleed',
      'motor-and-battery',
    ]);
  });
});
