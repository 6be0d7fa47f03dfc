import { buildRecord } from '../records';
import { createErrorResponse } from './errorResponse';

const MAX_PHOTOS_PER_BIKE = 5;

export const photoRoutes = {
  'POST /bikes/{id}/photos': ({ user, params, body }) => {
    const id = body.get('id');
    const storedRecord = user.getRecord(id);
    if (storedRecord) {
      return storedRecord.deletedAt
        ? createErrorResponse(410, 'PHOTO_DELETED')
        : storedRecord;
    }
    const bikePhotos = user
      .listRecords('photo')
      .filter(photo => photo.bikeId === params.id);
    if (bikePhotos.length >= MAX_PHOTOS_PER_BIKE) {
      return createErrorResponse(409, 'PHOTO_LIMIT_REACHED');
    }
    const record = buildRecord('photo', {
      id,
      bikeId: params.id,
      createdAt: new Date().toISOString(),
      width: 1600,
      height: 1200,
    });
    user.putRecord('photo', record);
    return record;
  },
  'DELETE /photos/{id}': ({ user, params }) => {
    const deletedAt = new Date().toISOString();
    user.putRecord('photo', { id: params.id, updatedAt: deletedAt, deletedAt });
  },
};
