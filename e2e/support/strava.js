import { randomUUID } from 'node:crypto';

/** Creates an athlete on the Strava stand-in, whose control routes are in docs/strava.md. */
export function createAthlete(request) {
  const name = randomUUID();

  function sendControl(path, data = {}) {
    return request.post(`/strava/control/athletes/${name}${path}`, {
      data,
      failOnStatusCode: true,
    });
  }

  /** Presses "Connect with Strava" and answers the consent page. */
  async function answerConsent(phone, { decision, uncheckedScope }) {
    const popupPromise = phone.page.waitForEvent('popup');
    await phone.pressButton('Connect with Strava');
    const popup = await popupPromise;
    await popup.getByLabel('Athlete').fill(name);
    if (uncheckedScope) {
      await popup.getByLabel(uncheckedScope).uncheck();
    }
    await popup
      .getByRole('button', { name: decision })
      .click({ noWaitAfter: true });
  }

  return { sendControl, answerConsent };
}
