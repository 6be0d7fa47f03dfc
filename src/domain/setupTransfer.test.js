import {
  buildBike,
  buildSetup,
  COIL_SHOCK,
  HARDTAIL,
} from '../../test/records';
import { compareParts, getNextStep, transferSetup } from './setupTransfer';

const OTHER_FORK = {
  bike: { forkModel: 'RockShox Lyrik', forkChartId: null },
  setup: { forkPsi: 140, shockPsi: 200 },
};

function buildBikeWithSetup({ bike, setup } = {}) {
  return { bike: buildBike(bike), setup: buildSetup(setup) };
}

function buildTransfer({ shared, own, acceptedPositions }) {
  return {
    shared: buildBikeWithSetup(shared),
    own: buildBikeWithSetup(own),
    acceptedPositions,
  };
}

function transferOverrides(overrides) {
  return transferSetup(buildTransfer(overrides));
}

describe('compareParts', () => {
  it.each([
    ['one chart under two names', { forkModel: '36' }, {}, 'sameModel'],
    [
      'one name with two charts',
      { forkChartId: 'fox-36-float-grip-x-2025' },
      {},
      'differentModel',
    ],
    [
      'one name in two spellings',
      { forkChartId: null, forkModel: 'Öhlins RXF 36' },
      { forkChartId: null, forkModel: 'ohlins rxf36' },
      'sameModel',
    ],
    [
      'two unnamed forks',
      { forkChartId: null, forkModel: '' },
      { forkChartId: null, forkModel: '' },
      'differentModel',
    ],
    [
      'a coil and an air fork',
      { forkSpringType: 'coil' },
      {},
      'differentSpring',
    ],
  ])('classifies %s', (description, sharedFields, ownFields, expected) => {
    expect(
      compareParts(buildBike(sharedFields), buildBike(ownFields), 'fork'),
    ).toBe(expected);
  });
});

describe('transferSetup', () => {
  it('copies pressures, clicks, spacers and tires', () => {
    const setup = {
      forkPsi: 78,
      forkTokens: 3,
      shockRebound: 9,
      rearTirePsi: 27,
    };

    expect(transferOverrides({ shared: { setup } })).toMatchObject(setup);
  });

  it('clears sag, even at the same pressure', () => {
    expect(transferOverrides({})).toMatchObject({
      forkSagMm: null,
      shockSagMm: null,
    });
  });

  it('keeps the values and the sag where the model differs', () => {
    expect(transferOverrides({ shared: OTHER_FORK })).toMatchObject({
      forkPsi: 86,
      forkSagMm: 28,
      shockPsi: 200,
    });
  });

  it('copies another model’s values at an accepted position', () => {
    expect(
      transferOverrides({ shared: OTHER_FORK, acceptedPositions: ['fork'] }),
    ).toMatchObject({ forkPsi: 140, forkSagMm: null });
  });

  it('keeps an air shock when the shared one is a coil', () => {
    const shared = {
      bike: COIL_SHOCK.bike,
      setup: { ...COIL_SHOCK.setup, shockRebound: 12 },
    };

    expect(transferOverrides({ shared })).toMatchObject({
      shockPsi: 185,
      shockSpringRate: null,
      shockRebound: 6,
    });
  });

  it('gives a hardtail the rear tire and no shock values', () => {
    const values = transferOverrides({
      shared: { setup: { rearTirePsi: 27 } },
      own: HARDTAIL,
    });

    expect(values).toMatchObject({ shockPsi: null, rearTirePsi: 27 });
  });

  it('keeps a value that the shared setup leaves empty', () => {
    const shared = { setup: { forkHsr: null, frontTirePsi: null } };

    expect(transferOverrides({ shared })).toMatchObject({
      forkHsr: 5,
      frontTirePsi: 22,
    });
  });

  it('never mixes compression clicks from two origins', () => {
    const setup = {
      forkLsc: -2,
      forkHsc: null,
      forkCompressionOrigin: 'middle',
    };

    expect(transferOverrides({ shared: { setup } })).toMatchObject(setup);
  });

  it('keeps the origin when the shared setup has no compression', () => {
    const setup = {
      forkLsc: null,
      forkHsc: null,
      forkCompressionOrigin: 'open',
    };

    expect(transferOverrides({ shared: { setup } })).toMatchObject({
      forkLsc: 10,
      forkCompressionOrigin: 'closed',
    });
  });

  it('leaves another model’s position empty on a bike without a setup', () => {
    const values = transferSetup({
      shared: buildBikeWithSetup(OTHER_FORK),
      own: { bike: buildBike(), setup: null },
    });

    expect(values).toMatchObject({
      forkPsi: null,
      forkLsc: null,
      shockPsi: 200,
    });
  });
});

describe('getNextStep', () => {
  it.each([
    ['sagCheck', 'a copied position', {}],
    [
      'setupGuide',
      'a fork left without a pressure',
      { setup: { forkPsi: null } },
    ],
    ['none', 'only tires', HARDTAIL],
  ])('is %s after %s', (expectedStep, description, own) => {
    expect(getNextStep(buildTransfer({ shared: OTHER_FORK, own }))).toBe(
      expectedStep,
    );
  });
});
