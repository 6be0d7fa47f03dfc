import { loadFactoryChart, loadFactoryCharts } from '../../test/catalog';
import { narrowCharts } from './chartQuestions';
import { getModelName, searchFactoryModels } from './factoryChartSearch';

const CHARTS = loadFactoryCharts();
const CONTEXT = { latestYear: 2027, travelMm: null };

function narrowModel(name, answers, travelMm = null) {
  const charts = CHARTS.filter(chart => getModelName(chart) === name);
  return narrowCharts(charts, answers, { ...CONTEXT, travelMm });
}

/** Lists the charts that remain at the end of each path through the questions. */
function listOutcomes(modelCharts, answers = {}) {
  const { charts, question } = narrowCharts(modelCharts, answers, CONTEXT);
  return question
    ? question.options.flatMap(option =>
        listOutcomes(modelCharts, { ...answers, [question.name]: option }),
      )
    : [charts];
}

function listCatalogOutcomes() {
  return searchFactoryModels(CHARTS, {}).flatMap(model =>
    listOutcomes(model.charts),
  );
}

it('confirms the model year even when a model has one chart', () => {
  expect(narrowModel('Fox FLOAT X', {}).question).toEqual({
    name: 'year',
    options: [2027, 2026, 2025, 2024, 2023, 2022],
  });
});

it('asks nothing about a chart for any year and travel', () => {
  expect(narrowModel('RockShox Vivid', {}).question).toBeNull();
});

it('confirms a submodel even when the model has no other variant', () => {
  expect(narrowModel('Fox 32', { year: 2025 }).question).toEqual({
    name: 'variant',
    options: ['Step-Cast'],
  });
});

it('offers only the dampers of the chosen year and variant', () => {
  expect(
    narrowModel('Fox 36', { year: 2023, variant: 'FLOAT' }).question,
  ).toEqual({
    name: 'damper',
    options: ['FIT4', 'GRIP', 'GRIP2'],
  });
});

it('skips the questions that no longer tell charts apart', () => {
  expect(
    narrowModel('Fox 36', { year: 2023, variant: 'Rhythm' }, 160),
  ).toMatchObject({
    question: null,
    charts: [{ id: 'fox-36-rhythm-grip-2021' }],
  });
});

it('asks for a known travel when it decides between charts', () => {
  expect(narrowModel('RockShox Lyrik', { year: 2024 }, 160).question).toEqual({
    name: 'travelMm',
    options: [140, 150, 160],
  });
});

it('asks for the travel when the only chart does not cover it', () => {
  const answers = { year: 2023, variant: 'RL A9 Solo Air' };

  expect(narrowModel('RockShox Reba', answers, 160).question).toEqual({
    name: 'travelMm',
    options: [100, 110, 120],
  });
});

it('lets the rider choose between charts that overlap entirely', () => {
  const chart = loadFactoryChart('rockshox-vivid');

  expect(
    narrowCharts([chart, { ...chart, id: 'copy' }], {}, CONTEXT).question,
  ).toEqual({
    name: 'id',
    options: ['rockshox-vivid', 'copy'],
  });
});

it('ends every path at exactly one chart', () => {
  expect(listCatalogOutcomes().filter(charts => charts.length !== 1)).toEqual(
    [],
  );
});

it('reaches all 207 charts', () => {
  expect(new Set(listCatalogOutcomes().flat()).size).toBe(207);
});
