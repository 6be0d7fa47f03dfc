import { buildGarage } from '../../test/records';
import { addPhotos } from '../support/photos';
import { test } from '../support/screenshotFixtures';

const waitForUploads = phone =>
  phone.getText('Uploading').first().waitFor({ state: 'hidden' });

test('photos', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage());
  await phone.pressText('Photos');
  await captureScreen('photos-empty');
  await addPhotos(phone, 5);
  await phone.getButton('Photo 5 of 5').waitFor();
  await waitForUploads(phone);
  await captureScreen('photos-full');
  await phone.pressButton('Photo 1 of 5');
  await phone.pressButton('Next photo');
  await phone.getControl('heading', '2 of 5').waitFor();
  await captureScreen('photo-viewer');
  await phone.getControl('img', 'Photo 2 of 5').dblclick();
  await captureScreen('photo-viewer-zoomed');
  await phone.pressButton('Close');
  await phone.pressButton('Remove photo 3');
  await captureScreen('photos-remove');
  await phone.pressButton('Cancel');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await captureScreen('garage-photo');
  await phone.pressText('Trail 1');
  await captureScreen('bike-detail-photo');
});

test('photos that are not uploaded', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarage({ bike: { name: 'Long-travel enduro bike for alpine trips' } }),
  );
  await phone.pressText('Photos');
  await phone.setPreviewState('isGalleryDenied', true);
  await phone.pressButton('Add photos');
  await captureScreen('photos-denied');
  await phone.setPreviewState('isGalleryDenied', false);

  await phone.setOffline(true);
  await addPhotos(phone, 2);
  await phone.getButton('Photo 2 of 2').waitFor();
  await captureScreen('photos-offline');

  const error = { code: 'PHOTO_LIMIT_REACHED', message: 'Limit reached.' };
  await phone.page.route(
    '**/api/bikes/*/photos',
    route => route.fulfill({ status: 409, json: { error } }),
    { times: 1 },
  );
  await phone.setOffline(false);
  await phone.getText('Not uploaded').waitFor();
  await waitForUploads(phone);
  await captureScreen('photos-rejected');
});
