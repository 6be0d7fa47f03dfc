import { screen, waitFor } from '@testing-library/react-native';

import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../../test/records';
import {
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import { waitForRecords } from '../../../test/waitForRecords';

async function rateRearLow(overrides) {
  const app = await renderBikeDetail(buildGarage(overrides));
  await pressButton(/^Give feedback/);
  await pressControl('radio', 'Front 4 of 5');
  await pressControl('radio', 'Rear 2 of 5');
  return app;
}

async function reportRearSymptom(symptom, overrides) {
  const app = await rateRearLow(overrides);
  await pressControl('checkbox', symptom);
  return app;
}

async function applyTrial(label) {
  await pressButton(label);
  await screen.findByRole('button', { name: 'Rate it after the ride' });
}

it('shows one parameter with its step and reason', async () => {
  await reportRearSymptom('Harsh');

  expect(
    screen.getByRole('heading', { name: 'Shock compression' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Next run, 9, 2 softer')).toBeOnTheScreen();
  expect(
    screen.getByText('Softer compression soaks up more of each hit.'),
  ).toBeOnTheScreen();
});

it('counts the next step from the value that is on the bike', async () => {
  await reportRearSymptom('Harsh');
  await applyTrial('Set compression to 9');

  await pressControl('radio', 'Rear 4 of 5');

  expect(
    screen.getByText('From 9: 4 clicks firmer, clockwise.'),
  ).toBeOnTheScreen();
});

it('saves feedback without starting a run', async () => {
  const { account } = await reportRearSymptom('Harsh');

  await pressButton('Save without changing anything');

  await waitForRecords(account, 'feedback', [
    { frontRating: 4, rearRating: 2, tags: ['harsh'], bracketRunId: null },
  ]);
});

it('restores the best value so far when the rider stops', async () => {
  const { account } = await reportRearSymptom('Harsh');
  await applyTrial('Set compression to 9');
  await pressControl('radio', 'Rear 4 of 5');
  await applyTrial('Set compression to 5');
  await waitForRecords(account, 'setup', [{ shockLsc: 5 }]);

  await pressButton('Stop tuning');
  await pressButton('Stop and keep 9');

  await waitForRecords(account, 'setup', [{ shockLsc: 9 }]);
});

it('says how to undo an unrated trial on the bike when the rider stops', async () => {
  await reportRearSymptom('Low grip');
  await applyTrial('Set tire to 21.5 psi');

  await pressButton('Stop tuning');
  await pressButton('Stop and keep 24 psi');

  expect(
    await screen.findByText('From 21.5 psi: add 2.5 psi.'),
  ).toBeOnTheScreen();
});

it('saves the rating of the current trial when the rider stops', async () => {
  const { account } = await reportRearSymptom('Harsh');
  await applyTrial('Set compression to 9');
  await pressControl('radio', 'Rear 5 of 5');

  await pressButton('Stop tuning');
  await pressButton('Stop and keep 9');

  await waitFor(() =>
    expect(account.listRecords('feedback')).toContainEqual(
      expect.objectContaining({
        bracketValue: 9,
        rearRating: 5,
        bracketEnd: 'stopped',
      }),
    ),
  );
});

it('offers the problem guide when the best rating is 2', async () => {
  await reportRearSymptom('Bottoms out', { bike: { shockMaxPsi: 190 } });
  await applyTrial('Set air to 190 psi');
  await pressControl('radio', 'Rear 2 of 5');

  await pressButton('Settle on 185 psi');

  expect(
    await screen.findByText('This setting isn’t the cause'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open the problem guide' }),
  ).toBeOnTheScreen();
});

it('asks before it restores a pressure above the maximum', async () => {
  await reportRearSymptom('Unused travel', { bike: { shockMaxPsi: 180 } });
  await applyTrial('Set air to 166 psi');

  await pressButton('Stop tuning');
  await pressButton('Stop and keep 185 psi');

  expect(
    await screen.findByText(/185 psi is above your shock’s maximum of 180 psi/),
  ).toBeOnTheScreen();
});

it('offers only tire symptoms for the rear of a hardtail', async () => {
  await rateRearLow(HARDTAIL);

  expect(screen.getAllByRole('checkbox')).toEqual(
    ['Harsh', 'Low grip', 'Rim strikes'].map(name =>
      screen.getByRole('checkbox', { name }),
    ),
  );
});

it('suggests a stiffer spring for a coil that bottoms out', async () => {
  await reportRearSymptom('Bottoms out', COIL_SHOCK);

  expect(
    screen.getByRole('heading', { name: 'Try a stiffer spring' }),
  ).toBeOnTheScreen();
});

it('asks for no maximum pressure on a coil', async () => {
  await reportRearSymptom('Bottoms out', COIL_SHOCK);

  expect(screen.queryByText('What’s your shock’s maximum?')).toBeNull();
});

it('does not carry a rear symptom over to the front', async () => {
  await reportRearSymptom('Harsh');

  await pressControl('radio', 'Front 1 of 5');

  expect(screen.getByRole('checkbox', { name: 'Harsh' })).not.toBeChecked();
});

it('asks before it discards ratings', async () => {
  await rateRearLow();

  await pressButton('Close');

  expect(
    await screen.findByRole('heading', { name: 'Discard your changes?' }),
  ).toBeOnTheScreen();
});
