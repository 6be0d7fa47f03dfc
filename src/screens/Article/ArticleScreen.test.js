import { screen, userEvent } from '@testing-library/react-native';

import { buildArticle } from '../../../test/articles';
import {
  buildGarage,
  getTimestampDaysAgo,
  HARDTAIL,
} from '../../../test/records';
import { pressButton, pressControl } from '../../../test/renderApp';
import {
  renderGuestKnowHow,
  renderRiderKnowHow,
} from '../../../test/renderKnowHow';

describe('body', () => {
  async function openArticle(body) {
    const app = await renderGuestKnowHow([
      buildArticle({ body }),
      buildArticle({ id: 'sag', kind: 'glossary', title: 'Sag' }),
    ]);
    await pressButton(/^Start here/);
    return app;
  }

  it.each([
    ['<script>alert(1)</script>', '<script>alert(1)</script>'],
    ['Turn <b>one</b> dial', 'Turn <b>one</b> dial'],
    ['Mud &amp; rain, 1 < 2', 'Mud & rain, 1 < 2'],
    ['It\'s "firm" at 90 psi', 'It’s “firm” at 90\u00A0psi'],
    ['A wrapped\nline', 'A wrapped line'],
    ['| Style | Fork |\n| - | - |\n| Trail | **15%** |', '15%'],
    ['7. Pump\n8. Ride', '8'],
    ['> Let the air out.', 'Warning'],
  ])('renders %j with the text %j', async (body, expectedText) => {
    await openArticle(body);

    expect(
      screen.getByText(expectedText, { normalizer: text => text }),
    ).toBeVisible();
  });

  it('follows a link to another article', async () => {
    await openArticle('Check your [sag](article:sag).');

    await pressControl('link', 'sag');

    expect(screen.getByRole('heading', { name: 'Sag' })).toBeVisible();
  });

  it('goes back to the linking article', async () => {
    await openArticle('Check your [sag](article:sag).');
    await pressControl('link', 'sag');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Example' })).toBeVisible();
  });

  it('explains a link to a removed article', async () => {
    await openArticle('[Old guide](article:removed)');

    await pressControl('link', 'Old guide');

    expect(screen.getByText('This guide isn’t available')).toBeVisible();
  });

  it('does not open a link with an unsupported scheme', async () => {
    const { services } = await openArticle('[Call](tel:123)');

    await userEvent.press(screen.getByText('Call'));

    expect(services.links.openUrl).not.toHaveBeenCalled();
  });
});

describe('manual', () => {
  async function openManual() {
    await renderGuestKnowHow([
      buildArticle({
        kind: 'manual',
        body: '## Safety first\n\nLet the air out.\n\n## Steps\n\n1. Wash it.',
        tools: ["The maker's grease"],
        durationMinutes: 45,
      }),
    ]);
    await pressButton(/^Manuals/);
    await pressButton(/^Example/);
  }

  it('shows its tools and time', async () => {
    await openManual();

    expect(screen.getByText('The maker’s grease')).toBeVisible();
    expect(screen.getByText('45 min of your time')).toBeVisible();
  });

  it('shows the safety notes before the tools', async () => {
    await openManual();

    expect(screen.root).toHaveTextContent(/Safety first.*What you need.*Steps/);
  });
});

describe('problem guide', () => {
  const problem = buildArticle({
    kind: 'problem',
    title: 'I keep bottoming out',
    relatedParams: ['forkLsc', 'forkSagMm', 'shockPsi'],
  });
  const getButton = name => screen.getByRole('button', { name });

  async function openProblem(recordsByType) {
    await renderRiderKnowHow(recordsByType, [problem]);
    await pressButton(/^…I keep bottoming out/);
  }

  it('shows clicks with their origin', async () => {
    await openProblem(
      buildGarage({ setup: { forkCompressionOrigin: 'open' } }),
    );

    expect(getButton('Fork compression, 10 clicks, from open')).toBeVisible();
  });

  it('shows a pressure in the rider’s unit', async () => {
    await openProblem(
      buildGarage({
        profile: { pressureUnit: 'bar' },
        setup: { shockPsi: 174 },
      }),
    );

    expect(getButton('Shock air, 12 bar')).toBeVisible();
  });

  it('opens the editor at the pressed setting', async () => {
    await openProblem(buildGarage());

    await pressButton('Shock air, 185 psi');

    expect(screen.getByLabelText('Air pressure')).toHaveDisplayValue('185');
  });

  it('shows the values of the chosen bike', async () => {
    const garage = buildGarage();
    const hardtail = buildGarage({
      bike: {
        ...HARDTAIL.bike,
        name: 'Winter',
        createdAt: getTimestampDaysAgo(9),
      },
      setup: HARDTAIL.setup,
    });
    await openProblem({
      ...garage,
      bike: [...garage.bike, ...hardtail.bike],
      setup: [...garage.setup, ...hardtail.setup],
    });

    await pressButton('Bike, Trail 1');
    await pressControl('radio', /^Winter/);

    expect(getButton('Fork sag, 23 mm, 17.7 %')).toBeVisible();
    expect(screen.queryByText('Shock air')).toBeNull();
  });

  it('offers the setup guide for a bike with no setup', async () => {
    await openProblem(buildGarage({ setup: null }));

    expect(getButton('Start the setup guide')).toBeVisible();
  });

  it('offers to add a bike to an empty garage', async () => {
    await openProblem({ profile: buildGarage().profile });

    expect(
      screen.getByText('Add a bike to see your own values here.'),
    ).toBeVisible();
  });
});
