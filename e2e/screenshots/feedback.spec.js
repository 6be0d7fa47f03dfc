import { buildChangedGarage } from '../../test/feedbackRecords';
import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../test/records';
import { LONG_BIKE_NAME, LONG_SETUP_NAME } from '../support/longNames';
import { test } from '../support/screenshotFixtures';

async function rateBothEnds(phone, frontRating, rearRating) {
  await phone.pressControl('radio', `Front ${frontRating} of 5`);
  await phone.pressControl('radio', `Rear ${rearRating} of 5`);
}

test('a bracketing run', async ({ phone, openGarage, captureScreen }) => {
  await openGarage(buildChangedGarage());
  await phone.getButton('Rate this setup').scrollIntoViewIfNeeded();
  await captureScreen('feedback-prompt');
  await phone.pressButton('Rate this setup');
  await captureScreen('feedback-unrated');
  await rateBothEnds(phone, 5, 5);
  await captureScreen('feedback-nothing-to-change');
  await rateBothEnds(phone, 4, 2);
  await captureScreen('feedback-symptoms');
  await phone.pressControl('checkbox', 'Harsh');
  await captureScreen('feedback-recommendation');
  await phone.pressButton('Set compression to 9');
  await captureScreen('feedback-trial');
  await phone.pressControl('radio', 'Rear 4 of 5');
  await phone.waitForToastToHide();
  await captureScreen('feedback-next-trial');
  await phone.pressButton('Set compression to 5');
  await phone.pressButton('Rate it after the ride');
  await phone.waitForToastToHide();
  await captureScreen('feedback-prompt-trial');
  await phone.pressButton('Rate this run');
  await phone.pressButton('Stop tuning');
  await captureScreen('feedback-stop');
  await phone.pressButton('Keep tuning');
  for (const rating of [1, 5]) {
    await phone.pressControl('radio', `Rear ${rating} of 5`);
    await phone.pressButton(/^Set compression/);
    await phone.getButton('Rate it after the ride').waitFor();
  }
  await phone.pressControl('radio', 'Rear 3 of 5');
  await phone.waitForToastToHide();
  await captureScreen('feedback-last-trial');
  await phone.pressButton('Settle on 10');
  await captureScreen('feedback-settled');
});

test('a setting that is not the cause, in bar with long names', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  await openGarage(
    buildChangedGarage({
      profile: { pressureUnit: 'bar' },
      bike: { name: LONG_BIKE_NAME, shockChartId: null },
      setup: { name: LONG_SETUP_NAME },
    }),
  );
  await phone.getButton('Rate this setup').scrollIntoViewIfNeeded();
  await captureScreen('feedback-prompt-long-name');
  await phone.pressButton('Rate this setup');
  await rateBothEnds(phone, 4, 2);
  await phone.pressControl('checkbox', 'Unused travel');
  await captureScreen('feedback-air-in-bar');
  await phone.pressControl('checkbox', 'Bottoms out');
  await captureScreen('feedback-spacer');
  for (const rating of [1, 2, 2]) {
    await phone.pressButton(/^Set air/);
    await phone.getButton('Rate it after the ride').waitFor();
    await phone.pressControl('radio', `Rear ${rating} of 5`);
  }
  await phone.pressButton(/^Settle on/);
  await phone.waitForToastToHide();
  await captureScreen('feedback-not-the-cause');
});

test('advice without a trial', async ({ phone, openGarage, captureScreen }) => {
  await openGarage(
    buildChangedGarage({
      bike: COIL_SHOCK.bike,
      setup: { ...COIL_SHOCK.setup, shockRebound: null, forkPsi: 120 },
    }),
  );
  await phone.pressButton('Rate this setup');
  await rateBothEnds(phone, 4, 2);
  await phone.pressControl('checkbox', 'Bouncy');
  await captureScreen('feedback-missing-value');
  await phone.pressControl('checkbox', 'Bottoms out');
  await captureScreen('feedback-coil');
  await phone.pressControl('radio', 'Front 1 of 5');
  await phone.pressControl('checkbox', 'Bottoms out');
  await captureScreen('feedback-at-limit');
});

test('a stopped run on a hardtail’s tire', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(buildGarage(HARDTAIL));
  // A browser that scrolls and hides a screen in one frame reports a scroll offset of 0.
  await phone.getButton(/^Give feedback/).scrollIntoViewIfNeeded();
  await phone.pressButton(/^Give feedback/);
  await rateBothEnds(phone, 4, 3);
  await phone.pressControl('checkbox', 'Low grip');
  await captureScreen('feedback-hardtail');
  await phone.pressButton('Set tire to 21.5 psi');
  await phone.pressButton('Rate it after the ride');
  await phone.getButton('Rate this run').scrollIntoViewIfNeeded();
  await phone.waitForToastToHide();
  await captureScreen('feedback-prompt-bike-detail');
  await phone.pressButton('Rate this run');
  await phone.pressButton('Stop tuning');
  await phone.pressButton('Stop and keep 24 psi');
  await captureScreen('feedback-stopped');
});

test('a bike without a setup', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage({ setup: null }));
  await phone.pressButton(/^History/);
  await phone.pressControl('radio', 'Feedback');
  await phone.pressButton('Give feedback');
  await captureScreen('feedback-no-setup');
});
