import { Router } from 'express';

import { HttpError } from '../HttpError.js';
import { getOwnImage, getPublicImage } from '../services/photos/readPhotos.js';
import { addPhoto, removePhoto } from '../services/photos/writePhotos.js';

// The contract validator also accepts a text field named `photo`.
function getUploadedBytes(request) {
  const file = request.files.find(({ fieldname }) => fieldname === 'photo');
  if (!file) {
    throw new HttpError(
      400,
      'INVALID_REQUEST',
      'The "photo" part must be a file.',
    );
  }
  return file.buffer;
}

function sendImage(response, bytes) {
  // Clients revalidate by ETag on every use, so access ends when sharing does.
  response.set('Cache-Control', 'private, no-cache').type('jpeg').send(bytes);
}

export function createPhotoRouter(context) {
  const router = Router();

  router.post('/bikes/:id/photos', async (request, response) => {
    const photo = await addPhoto(context, request.session.userId, {
      bikeId: request.params.id,
      photoId: request.body.id,
      bytes: getUploadedBytes(request),
    });
    response.status(201).json(photo);
  });

  router.get('/photos/:id', async (request, response) => {
    const photo = { photoId: request.params.id, size: request.query.size };
    sendImage(
      response,
      await getOwnImage(context, request.session.userId, photo),
    );
  });

  router.delete('/photos/:id', async (request, response) => {
    await removePhoto(context, request.session.userId, request.params.id);
    response.status(204).end();
  });

  router.get('/explore/:bikeId/photos/:photoId', async (request, response) => {
    const photo = { ...request.params, size: request.query.size };
    sendImage(response, await getPublicImage(context, photo));
  });

  return router;
}
