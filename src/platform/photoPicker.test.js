import { launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic' }, { uri: 'file:///b.png' }],
  });
});

it('returns the URIs of the picked photos', async () => {
  expect(await photoPicker.pickPhotos(5)).toEqual({
    status: 'picked',
    uris: ['file:///a.heic', 'file:///b.png'],
  });
});

it('passes the limit to the system picker', async () => {
  await photoPicker.pickPhotos(3);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
  });
});

it('enforces the limit when the system picker ignores it', async () => {
  const { uris } = await photoPicker.pickPhotos(1);

  expect(uris).toEqual(['file:///a.heic']);
});

it.each([
  [{ didCancel: true }, 'canceled'],
  [{ errorCode: 'permission' }, 'denied'],
])('reports %j as %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photoPicker.pickPhotos(5)).toEqual({ status, uris: [] });
});

it('rejects on any other picker error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(photoPicker.pickPhotos(5)).rejects.toThrow('Activity error');
});
