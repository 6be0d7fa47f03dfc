import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid } from 'uuid';

// The resizer has no byte target, so these are tried in order until one fits.
const JPEG_PRESETS = [
  { maxEdgePx: 2048, quality: 80 },
  { maxEdgePx: 1600, quality: 70 },
  { maxEdgePx: 1280, quality: 60 },
  { maxEdgePx: 960, quality: 50 },
];
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
// EXIF metadata can hold the location where the photo was taken.
const KEEP_METADATA = false;

function resolvePath(path) {
  return `${DocumentDirectoryPath}/photos/${path}`;
}

function resolveUri(path) {
  return `file://${resolvePath(path)}`;
}

async function deleteIfPresent(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

async function moveToPhotos(temporaryPath, path) {
  const destinationPath = resolvePath(path);
  await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  // On iOS moveFile rejects when the destination exists.
  await deleteIfPresent(destinationPath);
  await moveFile(temporaryPath, destinationPath);
}

/** Re-encodes `sourceUri` as a JPEG of at most `maxBytes`. */
async function importPhoto(sourceUri, path, maxBytes) {
  for (const { maxEdgePx, quality } of JPEG_PRESETS) {
    const image = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    if (image.size <= maxBytes) {
      await moveToPhotos(image.path, path);
      return;
    }
    await unlink(image.path);
  }
  throw new Error(
    `Photo exceeds maxBytes (${maxBytes}) at the lowest quality.`,
  );
}

/** Downloads to a temporary file first, so `path` never holds a partial photo. */
async function downloadPhoto(url, headers, path) {
  const temporaryPath = `${CachesDirectoryPath}/${generateUuid()}.jpg`;
  try {
    const download = downloadFile({
      fromUrl: url,
      headers,
      toFile: temporaryPath,
    });
    const { statusCode } = await download.promise;
    if (statusCode !== 200) {
      throw new Error(`Photo download failed with HTTP status ${statusCode}.`);
    }
    await moveToPhotos(temporaryPath, path);
  } finally {
    await deleteIfPresent(temporaryPath);
  }
}

function hasPhoto(path) {
  return exists(resolvePath(path));
}

async function getPhotoUri(path) {
  return (await hasPhoto(path)) ? resolveUri(path) : null;
}

/** Returns the file descriptor that React Native's FormData accepts. */
async function getUploadPart(path) {
  return {
    uri: resolveUri(path),
    name: path.split('/').pop(),
    type: 'image/jpeg',
  };
}

/**
 * Photo files under Documents/photos. Paths are relative to that directory,
 * because its absolute path can change when iOS updates the app.
 */
export const photoFiles = {
  importPhoto,
  downloadPhoto,
  hasPhoto,
  getPhotoUri,
  getUploadPart,
  deletePhoto: path => deleteIfPresent(resolvePath(path)),
  deleteDirectory: directory => deleteIfPresent(resolvePath(directory)),
};
