import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../src/api/apiClient';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4z8AAAAMBAQCc479ZAAAAAElFTkSuQmCC',
  'base64',
);

/** Creates an empty account on the real server. */
export async function createAccount() {
  const baseUrl = `${process.env.PREVIEW_URL}/api`;
  const credential = {
    provider: 'apple',
    identityToken: `dev:${randomUUID()}`,
  };

  function createClient(options) {
    return createApiClient({ baseUrl, fetch, ...options });
  }

  function createSession() {
    return createClient().post('/auth/session', { body: credential });
  }

  const { token, userId } = await createSession();
  const apiClient = createClient({ token });

  /** Lists the server's `{type, record}` changes, tombstones included. */
  async function listChanges(since = 0) {
    const page = await apiClient.get('/sync', { params: { query: { since } } });
    return page.hasMore
      ? [...page.changes, ...(await listChanges(page.cursor))]
      : page.changes;
  }

  /** Resolves to the photo record, or to null when the server has no such bike or the bike is full. */
  async function uploadPhoto(bikeId) {
    const body = new FormData();
    body.append('photo', new Blob([ONE_PIXEL_PNG], { type: 'image/png' }));
    try {
      return await apiClient.post(`/bikes/${bikeId}/photos`, { body });
    } catch (error) {
      if (['BIKE_NOT_FOUND', 'PHOTO_LIMIT_REACHED'].includes(error.code)) {
        return null;
      }
      throw error;
    }
  }

  return {
    userId,
    createClient,
    createSession,
    listChanges,
    uploadPhoto,
    deletePhoto: id => apiClient.delete(`/photos/${id}`),
  };
}
