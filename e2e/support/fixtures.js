import { expect, test as baseTest } from '@playwright/test';

import { createPhone } from './phone';
import { createRider } from './rider';

export { expect };

export const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,

  /** The test fails if the app throws an uncaught error. */
  phone: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await use(createPhone(page));
    expect(pageErrors).toEqual([]);
  },

  /** A phone with its own browser profile. */
  secondPhone: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(createPhone(await context.newPage()));
    await context.close();
  },

  /** `openGarage(recordsByType)` creates a rider, signs `phone` in and returns the rider. */
  openGarage: async ({ phone, request }, use) => {
    await use(async recordsByType => {
      const rider = await createRider(request, recordsByType);
      await phone.signIn(rider.login);
      await expect(phone.getButton('Add bike')).toBeVisible();
      return rider;
    });
  },

  /** Like `openGarage`, then opens the first bike. */
  openBike: async ({ phone, openGarage }, use) => {
    await use(async recordsByType => {
      const rider = await openGarage(recordsByType);
      await phone.pressText(recordsByType.bike[0].name);
      return rider;
    });
  },
});
