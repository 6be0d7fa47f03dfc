import { randomUUID } from 'node:crypto';

import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';
import { createListing, searchExplore } from '../support/listings';
import { addPhotos, expectLoadedPhoto } from '../support/photos';
import { createRider } from '../support/rider';

// Tests share one database, so each searches for a brand of its own.
const createBrand = () => `B${randomUUID().slice(0, 8)}`;

async function shareBikeWithPhoto(phone) {
  await phone.pressText('Trail 1');
  await phone.pressText('Photos');
  const upload = phone.page.waitForResponse('**/photos');
  await addPhotos(phone, 1);
  await upload;
  await phone.pressButton('Back');
  await phone.pressText('Share');
  await phone.fillField('Display name', 'Demo rider O');
  await phone.pressButton('Share in Explore');
  await phone.pressButton('Agree and share');
  await expect(phone.getText('Shared in Explore')).toBeVisible();
}

test(
  'a rider finds another rider’s bike and tries its setup',
  { tag: '@acceptance' },
  async ({ phone, secondPhone, request, openGarage }) => {
    const brand = createBrand();
    const owner = await createRider(
      request,
      buildGarage({ bike: { brand }, setup: { forkPsi: 79, shockRebound: 9 } }),
    );
    await secondPhone.signIn(owner.login);
    await shareBikeWithPhoto(secondPhone);

    const rider = await openGarage(buildGarage());
    await searchExplore(phone, brand);
    await phone.pressText(`${brand} Hightower`);
    await expectLoadedPhoto(phone, 'Photo 1 of 1');
    await phone.pressButton('Try on my bike');
    await expect(phone.getText('Let out 7 psi')).toBeVisible();
    await phone.pressButton('Save as new setup');

    await expect
      .poll(() => rider.listRecords('setup'))
      .toContainEqual(
        expect.objectContaining({
          name: 'Demo rider O’s setup',
          source: 'explore',
          forkPsi: 79,
          forkSagMm: null,
          shockRebound: 9,
        }),
      );
    await phone.pressButton('Check sag');
    await expect(phone.getControl('img', /^Sag is the distance/)).toBeVisible();

    await secondPhone.pressButton('Stop sharing');
    await secondPhone.getButton('Share in Explore').waitFor();
  },
);

test('scrolling loads the results past the first page', async ({
  phone,
  request,
  openGarage,
}) => {
  const brand = createBrand();
  const listings = [];
  for (let number = 1; number <= 21; number += 1) {
    const bike = { brand, model: `Model ${number}` };
    listings.push(
      await createListing(request, { displayName: 'Demo rider P', bike }),
    );
  }
  await openGarage(buildGarage());
  await searchExplore(phone, brand);
  await phone.getText(`${brand} Model 21`).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    expect(await phone.getText(`${brand} Model 1`).count()).toBe(1);
  }).toPass({ intervals: [200] });

  await Promise.all(listings.map(listing => listing.stopSharing()));
});
