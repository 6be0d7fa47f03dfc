import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';
import { addPhotos, expectLoadedPhoto } from '../support/photos';

async function openPhotos(phone) {
  await phone.pressText('Trail 1');
  await phone.pressText('Photos');
}

test('a photo added offline survives a restart and uploads once', async ({
  phone,
  openGarage,
}) => {
  const uploadUrls = [];
  phone.page.on('request', request => {
    if (request.url().endsWith('/photos')) {
      uploadUrls.push(request.url());
    }
  });
  const rider = await openGarage(buildGarage());
  await openPhotos(phone);
  await phone.setOffline(true);
  await addPhotos(phone, 1);
  await expectLoadedPhoto(phone, 'Photo 1 of 1');

  await phone.restartApp();
  await openPhotos(phone);
  await expectLoadedPhoto(phone, 'Photo 1 of 1');
  await expect(phone.getText('Uploads later')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getText(/^Upload/)).toBeHidden();
  await phone.restartApp();
  await openPhotos(phone);
  await expectLoadedPhoto(phone, 'Photo 1 of 1');

  expect(uploadUrls).toHaveLength(1);
  expect(await rider.listRecords('photo')).toHaveLength(1);
});

test('a private photo downloads to the rider’s second phone', async ({
  phone,
  secondPhone,
  openGarage,
}) => {
  const rider = await openGarage(buildGarage());
  await openPhotos(phone);
  await addPhotos(phone, 1);
  await expect.poll(() => rider.listRecords('photo')).toHaveLength(1);

  await secondPhone.signIn(rider.login);
  await openPhotos(secondPhone);

  await expectLoadedPhoto(secondPhone, 'Photo 1 of 1');
});
