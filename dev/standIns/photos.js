import { fetchUnlessOffline } from './network';
import { readPreviewState } from './previewState';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

function pickFiles() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const photoPicker = {
  async pickPhotos(limit) {
    if (readPreviewState('isGalleryDenied')) {
      return { status: 'denied', uris: [] };
    }
    const uris = (await pickFiles())
      .slice(0, limit)
      .map(file => URL.createObjectURL(file));
    return { status: uris.length > 0 ? 'picked' : 'canceled', uris };
  },
};

// The Cache API holds the files, keyed by path.
const openCache = () => caches.open('photos');

async function readFile(path) {
  const response = await (await openCache()).match(path);
  return response ? response.blob() : null;
}

async function writeFile(path, blob) {
  await (await openCache()).put(path, new Response(blob));
}

async function drawScaledImage(uri) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(
    1,
    MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale,
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export const photoFiles = {
  async importPhoto(sourceUri, path, maxBytes) {
    const canvas = await drawScaledImage(sourceUri);
    for (const quality of JPEG_QUALITIES) {
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      if (blob.size <= maxBytes) {
        await writeFile(path, blob);
        return;
      }
    }
    throw new Error(`The photo does not fit in ${maxBytes} bytes`);
  },
  async downloadPhoto(url, headers, path) {
    const response = await fetchUnlessOffline(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} failed with status ${response.status}`);
    }
    await writeFile(path, await response.blob());
  },
  hasPhoto: async path => (await readFile(path)) !== null,
  async getPhotoUri(path) {
    const blob = await readFile(path);
    return blob && URL.createObjectURL(blob);
  },
  getUploadPart: readFile,
  deletePhoto: async path => (await openCache()).delete(path),
  async deleteDirectory(directory) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) =>
      url.includes(`/${directory}/`),
    );
    await Promise.all(requests.map(request => cache.delete(request)));
  },
};
