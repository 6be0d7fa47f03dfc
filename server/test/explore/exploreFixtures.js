import {
  buildBikeChange,
  buildProfileChange,
  buildSetupChange,
} from '../support/changes.js';

/** Signs in a new rider whose pushed `profile` allows sharing. */
export async function createOwner(server, profileFields) {
  const rider = await server.signIn();
  const profile = buildProfileChange(rider.userId, {
    hasAcceptedCommunityRules: true,
    ...profileFields,
  });
  await rider.pushChanges(profile);
  return { ...rider, profile };
}

/** Pushes a private bike with an active setup, and returns both changes. */
export async function addBike(owner, bikeFields, setupFields) {
  const bike = buildBikeChange(bikeFields);
  const setup = buildSetupChange(bike.record.id, setupFields);
  bike.record.activeSetupId = setup.record.id;
  await owner.pushChanges(bike, setup);
  return { bike, setup, bikeId: bike.record.id };
}

export async function addSharedBike(owner, bikeFields, setupFields) {
  const addedBike = await addBike(owner, bikeFields, setupFields);
  await owner.api.put(`/bikes/${addedBike.bikeId}/sharing`).expect(200);
  return addedBike;
}

export async function getListing(viewer, bikeId) {
  const { body } = await viewer.api.get(`/explore/${bikeId}`).expect(200);
  return body;
}

export async function getPage(viewer, parameters) {
  const { body } = await viewer.api
    .get('/explore')
    .query(parameters)
    .expect(200);
  return body;
}

/** Returns the bike names of a search, following its cursors to the last page. */
export async function searchBikeNames(viewer, parameters) {
  const { listings, nextCursor } = await getPage(viewer, parameters);
  const laterNames = nextCursor
    ? await searchBikeNames(viewer, { ...parameters, cursor: nextCursor })
    : [];
  return [...listings.map(listing => listing.bike.name), ...laterNames];
}

/** Empties Explore, which every rider of a test file shares. */
export async function deleteAllUsers(server) {
  await server.pool.query('DELETE FROM users');
}
