import noop from 'lodash/noop';

import { buildBike, buildGarage, buildProfile } from '../../test/records';
import { createListing, searchExplore } from '../support/listings';
import { createPhotoFile } from '../support/photos';
import { test } from '../support/screenshotFixtures';

const SEARCH_URL = /\/api\/explore(\?|$)/;
const OTHER_PARTS = {
  forkModel: 'MRP Ribbon',
  forkChartId: null,
  shockModel: 'DVO Topaz',
  shockChartId: null,
};
const LONG_NAME = 'Demo rider with a forty-character name N';

test('explore', async ({ phone, openGarage, captureScreen }) => {
  await openGarage(buildGarage());
  await phone.pressControl('tab', 'Explore');
  await phone.getText(/^Demo rider A/).waitFor();
  await captureScreen('explore');
  await phone.pressButton('Filters');
  await phone.pressControl('radio', '130');
  await captureScreen('explore-filters');
  await phone.pressButton('Show bikes');
  await captureScreen('explore-filtered');
  await phone.setOffline(true);
  await phone.getText('Needs connection').waitFor();
  await captureScreen('explore-stale');
  await phone.setOffline(false);
  await phone.fillField('Brand or model', 'Canyon');
  await phone.getText('No bikes match').waitFor();
  await captureScreen('explore-no-results');
  await phone.setOffline(true);
  await phone.fillField('Brand or model', 'Trek');
  await phone.getText('Needs connection').waitFor();
  await captureScreen('explore-offline');
});

test('explore without listings', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  await openGarage(buildGarage());
  await phone.page.route(SEARCH_URL, noop);
  await phone.pressControl('tab', 'Explore');
  await captureScreen('explore-loading');
  await phone.page.route(SEARCH_URL, route =>
    route.fulfill({ json: { listings: [], nextCursor: null } }),
  );
  await phone.pressControl('checkbox', 'Like Trail 1');
  await phone.getText('Nothing shared yet').waitFor();
  await captureScreen('explore-empty');
  await phone.pressButton('Share my bike');
  await phone.pressButton('Share in Explore');
  await phone.pressButton('Agree and share');
  await phone.getText('Shared in Explore').waitFor();
  await phone.pressButton('Back');
  await captureScreen('explore-only-own-bike');
  await phone.pressControl('tab', 'Garage');
  await phone.pressText('Trail 1');
  await phone.pressText('Share');
  await phone.pressButton('Stop sharing');
  await phone.getButton('Share in Explore').waitFor();
});

async function openSpireListing(phone) {
  await searchExplore(phone, 'Transition');
  await phone.pressText('Transition Spire');
}

test('try on my bike', async ({ phone, openGarage, captureScreen }) => {
  const garage = buildGarage();
  garage.bike.unshift(
    buildBike({ name: 'Park bike', createdAt: '2024-01-01T00:00:00Z' }),
  );
  await openGarage(garage);
  await openSpireListing(phone);
  await captureScreen('listing');
  await phone.pressButton('Try on my bike');
  await captureScreen('try-setup');
  await phone.getControl('radio', 'Use theirs').first().click();
  await phone.getText('Rear tire').scrollIntoViewIfNeeded();
  await captureScreen('try-setup-end');
  await phone.pressButton('Save as new setup');
  await captureScreen('try-setup-saved');
});

test('try other models’ setup', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  await openGarage(buildGarage({ bike: OTHER_PARTS }));
  await openSpireListing(phone);
  await phone.pressButton('Try on my bike');
  await phone.pressButton('Save as new setup');
  await captureScreen('try-setup-saved-tires');
});

test('try on a bike without a setup', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  await openGarage({
    profile: [buildProfile()],
    bike: [buildBike(OTHER_PARTS)],
  });
  await openSpireListing(phone);
  await phone.pressButton('Try on my bike');
  await captureScreen('try-setup-first');
  await phone.pressButton('Save as new setup');
  await captureScreen('try-setup-saved-first');
});

test('a listing with photos and long names', async ({
  phone,
  request,
  openGarage,
  captureScreen,
}) => {
  await openGarage({
    profile: [buildProfile({ pressureUnit: 'bar', lengthUnit: 'in' })],
  });
  const listing = await createListing(request, {
    displayName: LONG_NAME,
    bike: {
      name: 'Long-travel enduro bike for alpine trips',
      brand: 'Rocky Mountain',
      model: 'Altitude Powerplay Carbon 90 Rally',
    },
    setup: { condition: 'wet' },
    photoFiles: [
      await createPhotoFile(phone.page, 1),
      await createPhotoFile(phone.page, 2),
    ],
  });
  await searchExplore(phone, 'Altitude Powerplay');
  await phone
    .getText('Santa Cruz Hightower')
    .first()
    .waitFor({ state: 'hidden' });
  await phone
    .getText(/^Rocky Mountain Altitude/)
    .first()
    .waitFor();
  await captureScreen('explore-long-names');
  await phone
    .getText(/^Rocky Mountain Altitude/)
    .first()
    .click();
  await captureScreen('listing-long-names');
  await phone.getText(`Block ${LONG_NAME}`).scrollIntoViewIfNeeded();
  await captureScreen('listing-end');
  await phone.pressButton('Try on my bike');
  await captureScreen('try-setup-no-bike');
  await listing.stopSharing();
});

test('a listing that is no longer shared', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  const error = { code: 'LISTING_NOT_FOUND', message: 'Not found.' };
  await openGarage(buildGarage());
  await phone.page.route('**/api/explore/*', route =>
    route.fulfill({ status: 404, json: { error } }),
  );
  await searchExplore(phone, 'Kona');
  await phone.pressText('Kona Honzo');
  await phone.getText('No longer shared').waitFor();
  await captureScreen('listing-gone');
});

test('report and block', async ({ phone, openGarage, captureScreen }) => {
  await openGarage(buildGarage());
  await searchExplore(phone, 'Kona');
  await phone.pressText('Kona Honzo');
  await phone.pressText('Report this bike');
  await phone.pressControl('radio', 'Unsafe settings');
  await captureScreen('listing-report');
  await phone.pressButton('Send report');

  await phone.fillField('Brand or model', 'Orbea');
  await phone.pressText('Orbea Oiz');
  await phone.pressText('Block Demo rider F');
  await captureScreen('listing-block');
  await phone.pressButton('Block');
  await phone.pressControl('tab', 'Garage');
  await phone.pressButton('Settings');
  await phone.pressText('Blocked riders');
  await phone.getButton('Unblock Demo rider F').waitFor();
  await captureScreen('blocked-riders');
  await phone.pressButton('Unblock Demo rider F');
  await phone.getText('No one is blocked').waitFor();
  await captureScreen('blocked-riders-empty');
  await phone.setOffline(true);
  await phone.getButton('Try again').waitFor();
  await captureScreen('blocked-riders-offline');
});
