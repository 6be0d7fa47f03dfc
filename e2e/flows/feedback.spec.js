import { buildChangedGarage } from '../../test/feedbackRecords';
import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

test(
  'a harsh rear rated 2 gets one parameter with its step',
  { tag: '@acceptance' },
  async ({ phone, openGarage }) => {
    const rider = await openGarage(buildChangedGarage());

    await phone.pressButton('Rate this setup');
    await phone.pressControl('radio', 'Front 4 of 5');
    await phone.pressControl('radio', 'Rear 2 of 5');
    await phone.pressControl('checkbox', 'Harsh');

    await expect(
      phone.getControl('heading', 'Shock compression'),
    ).toBeVisible();
    await expect(
      phone.getControl('img', 'Next run, 9, 2 softer'),
    ).toBeInViewport();

    await phone.pressButton('Set compression to 9');

    await expect
      .poll(() => rider.listRecords('feedback'))
      .toMatchObject([
        {
          rearRating: 2,
          tags: ['harsh'],
          bracketParam: 'shockLsc',
          bracketStep: 2,
        },
      ]);
  },
);

test('a run that starts offline survives a restart and settles', async ({
  phone,
  openBike,
}) => {
  const rider = await openBike(buildGarage({ setup: { forkRebound: 8 } }));
  await phone.setOffline(true);

  await phone.pressButton(/^Give feedback/);
  await phone.pressControl('radio', 'Front 2 of 5');
  await phone.pressControl('radio', 'Rear 4 of 5');
  await phone.pressControl('checkbox', 'Packs down');
  await phone.pressButton('Set rebound to 10');
  await phone.getButton('Rate it after the ride').waitFor();
  await phone.restartApp();
  await phone.pressButton('Rate this run');
  for (const [rating, nextAction] of [
    [4, 'Set rebound to 6'],
    [1, 'Set rebound to 11'],
    [3, 'Set rebound to 9'],
    [5, 'Settle on 9'],
  ]) {
    await phone.getButton('Rate it after the ride').waitFor();
    await phone.pressControl('radio', `Front ${rating} of 5`);
    await phone.pressButton(nextAction);
  }
  await expect(phone.getControl('heading', 'Settled')).toBeVisible();

  await phone.pressButton('Done');
  await phone.pressText('Trail 1');
  await phone.pressButton(/^History/);
  await expect(phone.getText(/Tuning settled/)).toBeVisible();
  await expect(phone.getText(/Tuning trial/)).toHaveCount(4);

  await phone.setOffline(false);
  await expect
    .poll(() => rider.listRecords('setup'))
    .toMatchObject([{ forkRebound: 9 }]);
});

test('a run whose best rating is 2 leads to the problem guide', async ({
  phone,
  openGarage,
}) => {
  await openGarage(buildChangedGarage({ bike: { shockMaxPsi: 190 } }));
  await phone.pressButton('Rate this setup');
  await phone.pressControl('radio', 'Front 3 of 5');
  await phone.pressControl('radio', 'Rear 1 of 5');
  await phone.pressControl('checkbox', 'Bottoms out');
  await phone.pressButton('Set air to 190 psi');
  await phone.getButton('Rate it after the ride').waitFor();
  await phone.pressControl('radio', 'Rear 2 of 5');
  await phone.pressButton('Settle on 190 psi');

  await phone.pressButton('Open the problem guide');

  await expect(
    phone.getControl('heading', /bottom(s|ing)? out/).first(),
  ).toBeVisible();
});
