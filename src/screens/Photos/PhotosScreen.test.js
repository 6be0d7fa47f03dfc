import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { createFakeServices } from '../../../test/fakes/services';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import {
  buildGarage,
  buildRecord,
  getTimestampDaysAgo,
} from '../../../test/records';
import {
  findButton,
  pressButton,
  renderBikeDetail,
} from '../../../test/renderApp';

async function renderPhotos(photoCount, options) {
  const garage = buildGarage();
  const photos = times(photoCount, index =>
    buildRecord('photo', {
      bikeId: garage.bike[0].id,
      createdAt: getTimestampDaysAgo(photoCount - index),
      width: 1600,
      height: 1200,
    }),
  );
  const app = await renderBikeDetail({ ...garage, photo: photos }, options);
  await pressButton(/^Photos/);
  return { ...app, photos };
}

async function pickPhotos({ photoPicker }, uris) {
  photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', uris });
  await pressButton('Add photos');
}

it('limits the picker to the free slots', async () => {
  const { services } = await renderPhotos(3);

  await pressButton('Add photos');

  expect(services.photoPicker.pickPhotos).toHaveBeenCalledWith(2);
});

it('offers no sixth photo', async () => {
  await renderPhotos(5);

  await screen.findByText('Remove a photo to add another');
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

it('explains a denied gallery', async () => {
  const { services } = await renderPhotos(0);
  services.photoPicker.pickPhotos.mockResolvedValue({
    status: 'denied',
    uris: [],
  });

  await pressButton('Add photos');

  expect(await screen.findByText('No access to your photos')).toBeVisible();
});

it('adds the other photos when one is unreadable', async () => {
  const { services } = await renderPhotos(0);
  jest
    .spyOn(services.photoFiles, 'importPhoto')
    .mockRejectedValueOnce(new Error('Cannot decode the image'));

  await pickPhotos(services, ['file:///broken.jpg', 'file:///good.jpg']);

  await screen.findByText(/That photo couldn’t be added/);
  expect(await findButton('Photo 1 of 1')).toBeVisible();
});

it('saves the chosen cover on the bike', async () => {
  const { account, photos } = await renderPhotos(3);

  await pressButton('Set cover: photo 3');

  await waitFor(() =>
    expect(account.listRecords('bike')[0].coverPhotoId).toBe(photos[2].id),
  );
});

it('hides a photo that is removed offline', async () => {
  const { setOffline } = await renderPhotos(2);
  await setOffline(true);

  await pressButton('Remove photo 2');
  await pressButton('Remove');

  expect(await findButton('Photo 1 of 1')).toBeVisible();
});

it('uploads a rejected photo when the rider tries again', async () => {
  const { server, services, account } = await renderPhotos(0);
  server.interceptRequest = ({ route }) =>
    route === 'POST /bikes/{id}/photos'
      ? createErrorResponse(409, 'PHOTO_LIMIT_REACHED')
      : undefined;
  await pickPhotos(services, ['file:///picked.jpg']);
  await screen.findByText(/This bike already has 5 photos/);
  server.interceptRequest = () => undefined;

  await pressButton('Try again');

  await waitFor(() => expect(account.listRecords('photo')).toHaveLength(1));
});

it('repeats a failed download after the next sync', async () => {
  const server = createInMemoryServer();
  const services = createFakeServices(server);
  const download = jest
    .spyOn(services.photoFiles, 'downloadPhoto')
    .mockRejectedValue(new Error('Network request failed'));
  const { setOffline } = await renderPhotos(1, { server, services });
  await screen.findByText('Photo didn’t load');
  download.mockRestore();

  await setOffline(false);

  await waitFor(() =>
    expect(screen.queryByText('Photo didn’t load')).toBeNull(),
  );
  expect(services.photoFiles.paths.size).toBe(1);
});

it('opens the pressed photo full screen', async () => {
  await renderPhotos(3);

  await pressButton('Photo 2 of 3');

  expect(await screen.findByRole('heading', { name: '2 of 3' })).toBeVisible();
});
