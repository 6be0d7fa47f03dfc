import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { beforeEach, describe, expect, it } from 'vitest';

import { countBikePhotos } from '../../src/repositories/photos.js';
import { buildBikeChange, buildDeletion } from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';
import {
  addPhoto,
  createImage,
  JPEG_BYTES,
  uploadPhoto,
} from './photoFixtures.js';

const server = await startTestServer();
let rider;
let bike;
let bikeId;

beforeEach(async () => {
  rider = await server.signIn();
  bike = buildBikeChange();
  bikeId = bike.record.id;
  await rider.pushChanges(bike);
});

function addPhotos(count) {
  return Promise.all(
    Array.from({ length: count }, () => addPhoto(rider, bikeId)),
  );
}

async function getRefusal(request) {
  const { status, body } = await request;
  return [status, body.error?.code];
}

/** Returns the status that the server answers before it receives any of the body. */
async function sendHeadersOnly(headers) {
  const request = http.request(`${server.url}/bikes/${bikeId}/photos`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=x', ...headers },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

it('delivers the photo record through sync', async () => {
  const photo = await addPhoto(rider, bikeId);

  expect(await rider.pullRecord(photo.id)).toMatchObject({
    bikeId,
    width: 60,
    height: 40,
  });
});

describe('a client-made id', () => {
  it('stores racing uploads once', async () => {
    const id = randomUUID();

    await Promise.all([
      addPhoto(rider, bikeId, { id }),
      addPhoto(rider, bikeId, { id }),
    ]);

    expect(await countBikePhotos(server.pool, bikeId)).toBe(1);
  });

  it('answers a repeat of the fifth upload with its record', async () => {
    await addPhotos(4);
    const photo = await addPhoto(rider, bikeId, { id: randomUUID() });

    expect(await addPhoto(rider, bikeId, { id: photo.id })).toEqual(photo);
  });

  it.each([
    ['a bike', () => bikeId],
    ['the profile, before its first push', () => rider.userId],
  ])('is refused when it is the id of %s', async (description, getId) => {
    const request = uploadPhoto(rider, bikeId, { id: getId() });

    expect(await getRefusal(request)).toEqual([409, 'PHOTO_ID_CONFLICT']);
  });

  it("is refused when it is the id of another bike's photo", async () => {
    const { id } = await addPhoto(rider, bikeId);
    const otherBike = buildBikeChange();
    await rider.pushChanges(otherBike);

    const request = uploadPhoto(rider, otherBike.record.id, { id });

    expect(await getRefusal(request)).toEqual([409, 'PHOTO_ID_CONFLICT']);
  });
});

describe('limits', () => {
  it('refuses a sixth photo', async () => {
    await addPhotos(5);

    expect(await getRefusal(uploadPhoto(rider, bikeId))).toEqual([
      409,
      'PHOTO_LIMIT_REACHED',
    ]);
  });

  it('accepts only one of two racing fifth photos', async () => {
    await addPhotos(4);

    const responses = await Promise.all([
      uploadPhoto(rider, bikeId),
      uploadPhoto(rider, bikeId),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('accepts a file of exactly 1 MB', async () => {
    const bytes = Buffer.concat([JPEG_BYTES], 1_048_576);

    await uploadPhoto(rider, bikeId, { bytes }).expect(201);
  });

  it('refuses a file one byte over 1 MB', async () => {
    const bytes = Buffer.concat([JPEG_BYTES], 1_048_577);

    const request = uploadPhoto(rider, bikeId, { bytes });

    expect(await getRefusal(request)).toEqual([413, 'PHOTO_TOO_LARGE']);
  });

  it('refuses an oversized body before reading it', async () => {
    const status = await sendHeadersOnly({
      authorization: `Bearer ${rider.token}`,
      'content-length': 50_000_000,
    });

    expect(status).toBe(413);
  });

  it('refuses a small file with over 25 megapixels', async () => {
    const bytes = await createImage(5001, 5000).jpeg().toBuffer();

    const request = uploadPhoto(rider, bikeId, { bytes });

    expect(await getRefusal(request)).toEqual([422, 'TOO_MANY_PIXELS']);
  });
});

describe('invalid bodies', () => {
  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', JPEG_BYTES.subarray(0, -10)],
    [
      'an SVG',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ],
  ])('refuses %s named photo.jpg', async (description, bytes) => {
    const request = uploadPhoto(rider, bikeId, { bytes });

    expect(await getRefusal(request)).toEqual([422, 'INVALID_IMAGE']);
  });

  it('refuses a text field in place of the file', async () => {
    await rider.api
      .post(`/bikes/${bikeId}/photos`)
      .field('photo', 'text')
      .expect(400);
  });

  it('refuses a malformed multipart body', async () => {
    await rider.api
      .post(`/bikes/${bikeId}/photos`)
      .set('content-type', 'multipart/form-data; boundary=x')
      .send('--x\r\nincomplete')
      .expect(400);
  });

  it('refuses a JSON body', async () => {
    await rider.api
      .post(`/bikes/${bikeId}/photos`)
      .send({ photo: 'text' })
      .expect(415);
  });
});

describe('access', () => {
  it('refuses a guest before reading the body', async () => {
    expect(await sendHeadersOnly({ 'content-length': 500_000 })).toBe(401);
  });

  it("refuses another rider's bike", async () => {
    const request = uploadPhoto(await server.signIn(), bikeId);

    expect(await getRefusal(request)).toEqual([404, 'BIKE_NOT_FOUND']);
  });

  it('refuses a deleted bike', async () => {
    await rider.pushChanges(buildDeletion(bike));

    const request = uploadPhoto(rider, bikeId);

    expect(await getRefusal(request)).toEqual([404, 'BIKE_NOT_FOUND']);
  });
});
