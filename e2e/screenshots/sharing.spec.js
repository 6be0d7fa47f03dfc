import { buildGarage } from '../../test/records';
import { addPhotos } from '../support/photos';
import { test } from '../support/screenshotFixtures';

test('sharing', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage({ profile: { displayName: '' } }));
  await phone.pressText('Share');
  await phone.pressButton('Share in Explore');
  await captureScreen('share-name-missing');
  await phone.fillField('Display name', 'Demo rider M');
  await phone.pressButton('Add photos');
  await addPhotos(phone, 2);
  await phone.getButton('Photo 2 of 2').waitFor();
  await phone.pressButton('Back');
  await captureScreen('share-private');
  await phone.pressButton('Share in Explore');
  await captureScreen('share-rules');
  await phone.pressButton('Agree and share');
  await phone.getText('Trail 1 is now in Explore').waitFor();
  await phone.waitForToastToHide();
  await captureScreen('share-public');
  await phone.setOffline(true);
  await captureScreen('share-offline');
  await phone.getText('Never shared').scrollIntoViewIfNeeded();
  await captureScreen('share-preview-end');
  await phone.setOffline(false);
  await phone.pressButton('Stop sharing');
  await phone.getButton('Share in Explore').waitFor();
});
