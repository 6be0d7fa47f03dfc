import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { countBikePhotos } from '../../src/repositories/photos.js';
import { buildBikeChange, buildDeletion } from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';
import { addPhoto, createImage, uploadPhoto } from './photoFixtures.js';

const server = await startTestServer({
  environment: { MAX_RECORDS_PER_USER: '2' },
});
let rider;
let bike;
let bikeId;

beforeEach(async () => {
  rider = await server.signIn();
  bike = buildBikeChange();
  bikeId = bike.record.id;
  await rider.pushChanges(bike);
});

async function readStoredMetadata(image, size) {
  const { id } = await addPhoto(rider, bikeId, {
    bytes: await image.toBuffer(),
  });
  const { body } = await rider.api
    .get(`/photos/${id}`)
    .query({ size })
    .expect(200);
  return sharp(body).metadata();
}

describe('encoding', () => {
  it.each(['full', 'thumbnail'])(
    'strips the GPS position from the %s size',
    async size => {
      const image = createImage()
        .withExif({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
        })
        .jpeg();

      expect(await readStoredMetadata(image, size)).not.toHaveProperty('exif');
    },
  );

  it('applies the EXIF orientation', async () => {
    const image = createImage(60, 40).withMetadata({ orientation: 6 }).jpeg();

    expect(await readStoredMetadata(image)).toMatchObject({
      width: 40,
      height: 60,
    });
  });

  it.each([
    ['full', 2048, 1024],
    ['thumbnail', 800, 400],
  ])('scales the %s size down to %i x %i', async (size, width, height) => {
    const image = createImage(3000, 1500).jpeg();

    expect(await readStoredMetadata(image, size)).toMatchObject({
      width,
      height,
    });
  });

  it.each(['png', 'webp'])('converts %s to JPEG', async format => {
    const metadata = await readStoredMetadata(createImage().toFormat(format));

    expect(metadata.format).toBe('jpeg');
  });
});

describe("a private bike's photo", () => {
  let photoId;

  beforeEach(async () => {
    ({ id: photoId } = await addPhoto(rider, bikeId));
  });

  it('is not readable by a guest', async () => {
    await server.api.get(`/photos/${photoId}`).expect(401);
  });

  it('is not readable by another rider', async () => {
    const otherRider = await server.signIn();

    await otherRider.api.get(`/photos/${photoId}`).expect(404);
  });

  it('is not readable through Explore', async () => {
    await server.api.get(`/explore/${bikeId}/photos/${photoId}`).expect(404);
  });

  it('cannot be deleted by another rider', async () => {
    const otherRider = await server.signIn();

    await otherRider.api.delete(`/photos/${photoId}`).expect(404);

    await rider.api.get(`/photos/${photoId}`).expect(200);
  });
});

describe('deletion', () => {
  it('removes the bytes', async () => {
    const { id } = await addPhoto(rider, bikeId);

    await rider.api.delete(`/photos/${id}`).expect(204);

    expect(await countBikePhotos(server.pool, bikeId)).toBe(0);
  });

  it('delivers a tombstone through sync', async () => {
    const { id } = await addPhoto(rider, bikeId);

    await rider.api.delete(`/photos/${id}`).expect(204);

    expect(await rider.pullRecord(id)).toMatchObject({
      deletedAt: expect.any(String),
    });
  });

  it('changes nothing when repeated', async () => {
    const { id } = await addPhoto(rider, bikeId);
    await rider.api.delete(`/photos/${id}`).expect(204);
    const { cursor } = await rider.pullChanges();

    await rider.api.delete(`/photos/${id}`).expect(204);

    expect(await rider.pullChanges(cursor)).toMatchObject({ changes: [] });
  });

  it('refuses a repeat of the upload', async () => {
    const { id } = await addPhoto(rider, bikeId);
    await rider.api.delete(`/photos/${id}`).expect(204);

    await uploadPhoto(rider, bikeId, { id }).expect(410);
  });

  it('refuses an upload that arrives after it', async () => {
    const id = randomUUID();
    await rider.api.delete(`/photos/${id}`).expect(204);

    await uploadPhoto(rider, bikeId, { id }).expect(410);
  });

  it('refuses the id of a bike', async () => {
    await rider.api.delete(`/photos/${bikeId}`).expect(404);
  });

  it('of a bike removes the bytes of its photos', async () => {
    await addPhoto(rider, bikeId);

    await rider.pushChanges(buildDeletion(bike));

    expect(await countBikePhotos(server.pool, bikeId)).toBe(0);
  });
});

describe('an account at its record limit', () => {
  beforeEach(async () => {
    await addPhoto(rider, bikeId);
  });

  it('gets no further photo', async () => {
    const { body } = await uploadPhoto(rider, bikeId).expect(409);

    expect(body.error.code).toBe('RECORD_LIMIT_REACHED');
  });

  it('gets no tombstone for an unused id', async () => {
    await rider.api.delete(`/photos/${randomUUID()}`).expect(409);
  });
});
