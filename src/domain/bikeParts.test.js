import { loadFactoryChart, loadFactoryCharts } from '../../test/catalog';
import { buildBike } from '../../test/records';
import {
  clearInapplicableFields,
  convertTypedTravel,
  listReplacedPositions,
} from './bikeParts';
import { UNITS } from './units';

it.each([
  [160, 'fork', 'in', 160],
  [6.3, 'fork', 'in', 160],
  [2.5, 'shock', 'in', 63.5],
  [6.3, 'fork', 'mm', 6.3],
  [null, 'shock', 'in', null],
])(
  'reads %s on a %s, typed by a rider who uses %s, as %s mm',
  (typedNumber, position, unitName, expectedMm) => {
    expect(convertTypedTravel(typedNumber, position, UNITS[unitName])).toBe(
      expectedMm,
    );
  },
);

describe('clearInapplicableFields', () => {
  const charts = { fork: loadFactoryChart('fox-36-float-grip2-2021') };
  const clearFields = fields =>
    clearInapplicableFields(buildBike(fields), charts);

  it('keeps a chart at the edge of its travel range', () => {
    expect(clearFields({ forkTravelMm: 170 }).forkChartId).toBe(charts.fork.id);
  });

  it('unlinks a chart that does not cover the travel', () => {
    expect(clearFields({ forkTravelMm: 180 }).forkChartId).toBeNull();
  });

  it('keeps a chart that has not loaded', () => {
    expect(clearFields({}).shockChartId).toBe('fox-float-x-2022');
  });

  it('removes the chart and maximum pressure of a coil', () => {
    expect(
      clearFields({ shockSpringType: 'coil', shockMaxPsi: 300 }),
    ).toMatchObject({
      shockChartId: null,
      shockMaxPsi: null,
      shockStrokeMm: 55,
    });
  });

  it('removes the shock of a hardtail', () => {
    expect(clearFields({ shockSpringType: 'none' })).toMatchObject({
      shockModel: '',
      shockChartId: null,
      shockStrokeMm: null,
    });
  });
});

describe('listReplacedPositions', () => {
  const factoryCharts = loadFactoryCharts();

  function listReplaced(oldFields, newFields, answers = {}) {
    return listReplacedPositions({
      oldBike: buildBike(oldFields),
      newBike: buildBike(newFields),
      answers,
      factoryCharts,
    });
  }

  it.each([
    ['fox36 factory', 'Fox 36 FLOAT GRIP2', []],
    ['Fox 36 FLOAT GRIP', 'Fox 36 FLOAT GRIP2', []],
    ['MRP Ribon', 'MRP Ribbon', []],
    ['', 'Fox 36 FLOAT GRIP2', []],
    ['Fox 36 FLOAT GRIP2', 'Fox 38 FLOAT GRIP2', ['fork']],
    ['Fox 36 FLOAT GRIP2', 'MRP Ribbon', ['fork']],
    ['MRP Ribbon', 'EXT Era', ['fork']],
  ])('from "%s" to "%s" is %j', (oldName, newName, expected) => {
    expect(
      listReplaced({ forkModel: oldName }, { forkModel: newName }),
    ).toEqual(expected);
  });

  it('lets the rider overrule the guess', () => {
    expect(listReplaced({}, { forkModel: 'Fox 38' }, { fork: false })).toEqual(
      [],
    );
  });

  it('always counts another spring type as another part', () => {
    expect(
      listReplaced({}, { shockSpringType: 'coil' }, { shock: false }),
    ).toEqual(['shock']);
  });
});
