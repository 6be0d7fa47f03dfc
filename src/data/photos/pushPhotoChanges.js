import { ApiError, isTransientError } from '../../api/errors';

// Enough for a 1 MB photo on a 50 kbit/s uplink.
const UPLOAD_TIMEOUT_MS = 180_000;

/** Resolves to the error code when the server rejects `request` for its content, and to null on success. */
async function getRejectionCode(request) {
  try {
    await request;
    return null;
  } catch (error) {
    const isRejection =
      error instanceof ApiError &&
      !isTransientError(error) &&
      error.status !== 401;
    if (!isRejection) {
      throw error;
    }
    return error.code;
  }
}

async function sendUpload({ apiClient, fileStore }, photo) {
  const body = new FormData();
  body.append('id', photo.id);
  body.append('photo', await fileStore.getUploadPart(photo.id));
  await apiClient.post('/bikes/{id}/photos', {
    params: { path: { id: photo.bikeId } },
    body,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
}

async function pushUpload(context, photo) {
  // Android reports a missing upload file as a network error, which would be retried forever.
  const errorCode = (await context.fileStore.hasFile(photo.id))
    ? await getRejectionCode(sendUpload(context, photo))
    : 'FILE_MISSING';
  await context.localPhotos.updateIfUnchanged(
    photo,
    errorCode ? { status: 'rejected', errorCode } : { status: 'synced' },
  );
}

async function pushDeletion({ apiClient, localPhotos }, photo) {
  // The server rejects a deletion only for a photo that it doesn't hold.
  await getRejectionCode(
    apiClient.delete('/photos/{id}', { params: { path: { id: photo.id } } }),
  );
  await localPhotos.updateIfUnchanged(photo, { status: 'deleted' });
}

/** Deletions come first, since they make room for uploads. An upload waits for its bike's push. */
function findNextChange({ dataStore, localPhotos }) {
  const photos = localPhotos.list();
  return (
    photos.find(({ status }) => status === 'pendingDeletion') ??
    photos.find(
      ({ status, bikeId }) =>
        status === 'pendingUpload' &&
        dataStore.getEntry(bikeId)?.status === 'synced',
    )
  );
}

/** Sends the pending deletions and uploads one at a time, and resolves to how many there were. */
export async function pushPhotoChanges(context) {
  let changeCount = 0;
  let photo = findNextChange(context);
  while (photo) {
    const pushChange =
      photo.status === 'pendingDeletion' ? pushDeletion : pushUpload;
    await pushChange(context, photo);
    changeCount += 1;
    photo = findNextChange(context);
  }
  return changeCount;
}
