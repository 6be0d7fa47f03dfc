import { randomUUID } from 'node:crypto';

import { HttpError } from '../../HttpError.js';
import {
  countBikePhotos,
  deletePhoto,
  insertPhoto,
} from '../../repositories/photos.js';
import { listRecordsByIds, upsertRecords } from '../../repositories/records.js';
import { requireOwnBike } from '../ownRecords.js';
import { createTombstone } from '../sync/tombstones.js';
import { runUserTransaction } from '../userTransaction.js';
import { processImage } from './processImage.js';
import { createPhotoNotFoundError } from './readPhotos.js';

const MAX_PHOTOS_PER_BIKE = 5;

/** Whether `photoId`, whose stored row is `row`, belongs to anything but a photo of this user. */
function isForeignId(photoId, row, userId) {
  // The user's id is reserved for the profile, also before its first push.
  return row
    ? row.userId !== userId || row.type !== 'photo'
    : photoId === userId;
}

/** Returns the record of an earlier upload with this id, or null for an unused id. */
async function findEarlierUpload(client, { userId, bikeId, photoId }) {
  const [row] = await listRecordsByIds(client, [photoId]);
  const storedBikeId = row?.record.bikeId ?? bikeId;
  if (isForeignId(photoId, row, userId) || storedBikeId !== bikeId) {
    throw new HttpError(
      409,
      'PHOTO_ID_CONFLICT',
      `Id ${photoId} belongs to another record.`,
    );
  }
  if (row?.record.deletedAt) {
    throw new HttpError(
      410,
      'PHOTO_DELETED',
      `Photo ${photoId} has been deleted.`,
    );
  }
  return row?.record ?? null;
}

function assertRecordCapacity(config, user) {
  if (user.recordCount >= config.maxRecordsPerUser) {
    throw new HttpError(
      409,
      'RECORD_LIMIT_REACHED',
      `An account holds at most ${config.maxRecordsPerUser} records.`,
    );
  }
}

async function assertPhotoCapacity(client, bikeId) {
  if ((await countBikePhotos(client, bikeId)) >= MAX_PHOTOS_PER_BIKE) {
    throw new HttpError(
      409,
      'PHOTO_LIMIT_REACHED',
      `A bike has at most ${MAX_PHOTOS_PER_BIKE} photos.`,
    );
  }
}

async function storePhoto(client, { userId, bikeId, photoId }, image) {
  const { width, height, fullImage, thumbnail } = image;
  const createdAt = new Date().toISOString();
  const record = {
    id: photoId,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    bikeId,
    width,
    height,
  };
  await upsertRecords(client, userId, [{ type: 'photo', record }]);
  await insertPhoto(client, {
    id: photoId,
    userId,
    bikeId,
    fullImage,
    thumbnail,
  });
  return record;
}

/** Stores an upload once per `photoId` and returns its `photo` record. */
export async function addPhoto(
  { pool, config },
  userId,
  { bikeId, photoId = randomUUID(), bytes },
) {
  // Encoding is slow, so it runs before the user's row is locked.
  const image = await processImage(bytes);
  const ids = { userId, bikeId, photoId };

  return runUserTransaction(pool, userId, async (client, user) => {
    await requireOwnBike(client, userId, bikeId);
    const earlierUpload = await findEarlierUpload(client, ids);
    if (earlierUpload) {
      return earlierUpload;
    }
    assertRecordCapacity(config, user);
    await assertPhotoCapacity(client, bikeId);
    return storePhoto(client, ids, image);
  });
}

/** Deletes a photo. An unused id gets a tombstone too, because its upload may be in flight. */
export function removePhoto({ pool, config }, userId, photoId) {
  return runUserTransaction(pool, userId, async (client, user) => {
    const [row] = await listRecordsByIds(client, [photoId]);
    if (isForeignId(photoId, row, userId)) {
      throw createPhotoNotFoundError(photoId);
    }
    if (row?.record.deletedAt) {
      return;
    }
    if (!row) {
      assertRecordCapacity(config, user);
    }
    await upsertRecords(client, userId, [
      { type: 'photo', record: createTombstone(photoId) },
    ]);
    await deletePhoto(client, photoId);
  });
}
