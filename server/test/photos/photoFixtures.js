import sharp from 'sharp';

/** Returns a sharp pipeline of a plain image, for the test to encode. */
export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

export const JPEG_BYTES = await createImage().jpeg().toBuffer();

export function uploadPhoto(rider, bikeId, { id, bytes = JPEG_BYTES } = {}) {
  const request = rider.api.post(`/bikes/${bikeId}/photos`);
  if (id) {
    request.field('id', id);
  }
  return request.attach('photo', bytes, 'photo.jpg');
}

/** Uploads a photo that must be accepted, and returns its record. */
export async function addPhoto(rider, bikeId, options) {
  const { body } = await uploadPhoto(rider, bikeId, options).expect(201);
  return body;
}
