import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { photoFiles } from './photoFiles';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

const PATH = 'user-1/photo-1.jpg';
const ABSOLUTE_PATH = '/documents/photos/user-1/photo-1.jpg';
const PHOTO_URL = 'https://api.example.com/photos/photo-1';
const HEADERS = { Authorization: 'Bearer token-1' };

/** File contents by absolute path. */
let files;

function mockEncodedSizes(...sizes) {
  for (const size of sizes) {
    ImageResizer.createResizedImage.mockImplementationOnce(async () => {
      const path = `/caches/${size}.jpg`;
      files[path] = `${size} bytes`;
      return { path, size };
    });
  }
}

function mockDownload(getResult) {
  downloadFile.mockImplementation(({ toFile }) => {
    files[toFile] = 'response body';
    return { promise: getResult() };
  });
}

const importPhoto = () =>
  photoFiles.importPhoto('file:///source.heic', PATH, 1000);
const downloadPhoto = () => photoFiles.downloadPhoto(PHOTO_URL, HEADERS, PATH);

beforeEach(() => {
  jest.clearAllMocks();
  files = {};
  exists.mockImplementation(async path => path in files);
  unlink.mockImplementation(async path => {
    if (!(path in files)) {
      throw new Error(`ENOENT: ${path}`);
    }
    delete files[path];
  });
  moveFile.mockImplementation(async (sourcePath, destinationPath) => {
    if (destinationPath in files) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    files[destinationPath] = files[sourcePath];
    delete files[sourcePath];
  });
});

describe('importPhoto', () => {
  it('encodes a JPEG without metadata', async () => {
    mockEncodedSizes(1000);

    await importPhoto();

    const { 3: format, 7: keepMetadata } =
      ImageResizer.createResizedImage.mock.lastCall;
    expect({ format, keepMetadata }).toEqual({
      format: 'JPEG',
      keepMetadata: false,
    });
  });

  it('creates the parent directory', async () => {
    mockEncodedSizes(1000);

    await importPhoto();

    expect(mkdir).toHaveBeenCalledWith('/documents/photos/user-1');
  });

  it('keeps only the first encoding that fits maxBytes', async () => {
    mockEncodedSizes(3000, 1001, 800);

    await importPhoto();

    expect(files).toEqual({ [ABSOLUTE_PATH]: '800 bytes' });
  });

  it('rejects and leaves no file when no encoding fits', async () => {
    mockEncodedSizes(5000, 4000, 3000, 2000);

    await expect(importPhoto()).rejects.toThrow('exceeds maxBytes (1000)');
    expect(files).toEqual({});
  });
});

describe('downloadPhoto', () => {
  beforeEach(() => mockDownload(async () => ({ statusCode: 200 })));

  it('requests the URL with the headers', async () => {
    await downloadPhoto();

    expect(downloadFile.mock.lastCall).toMatchObject([
      { fromUrl: PHOTO_URL, headers: HEADERS },
    ]);
  });

  it('replaces the file at path with the response body', async () => {
    files[ABSOLUTE_PATH] = 'previous photo';

    await downloadPhoto();

    expect(files).toEqual({ [ABSOLUTE_PATH]: 'response body' });
  });

  it('rejects and leaves no file after an error status', async () => {
    mockDownload(async () => ({ statusCode: 404 }));

    await expect(downloadPhoto()).rejects.toThrow('HTTP status 404');
    expect(files).toEqual({});
  });

  it('rejects and leaves no file after an interrupted transfer', async () => {
    mockDownload(() => Promise.reject(new Error('Connection lost')));

    await expect(downloadPhoto()).rejects.toThrow('Connection lost');
    expect(files).toEqual({});
  });
});

it('returns a file URI for a stored photo', async () => {
  files[ABSOLUTE_PATH] = 'photo';

  expect(await photoFiles.getPhotoUri(PATH)).toBe(
    'file:///documents/photos/user-1/photo-1.jpg',
  );
});

it('returns a null URI for a missing photo', async () => {
  expect(await photoFiles.getPhotoUri(PATH)).toBeNull();
});

it('describes an upload with the URI, name and MIME type', async () => {
  expect(await photoFiles.getUploadPart(PATH)).toEqual({
    uri: 'file:///documents/photos/user-1/photo-1.jpg',
    name: 'photo-1.jpg',
    type: 'image/jpeg',
  });
});

describe.each([
  ['deletePhoto', PATH, ABSOLUTE_PATH],
  ['deleteDirectory', 'user-1', '/documents/photos/user-1'],
])('%s', (methodName, path, absolutePath) => {
  it('removes an existing path', async () => {
    files[absolutePath] = 'content';

    await photoFiles[methodName](path);

    expect(files).toEqual({});
  });

  it('succeeds when the path is missing', async () => {
    await expect(photoFiles[methodName](path)).resolves.toBeUndefined();
  });
});
