import { randomUUID } from 'node:crypto';

import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { getSetupValues } from '../../src/domain/setupFields';
import { createErrorResponse } from './errorResponse';

const PAGE_SIZE = 20;
const PUBLIC_BIKE_FIELDS = [
  ...['name', 'type', 'brand', 'model', 'year'],
  ...['forkModel', 'forkChartId', 'forkSpringType', 'forkTravelMm'],
  ...['shockModel', 'shockChartId', 'shockSpringType', 'shockStrokeMm'],
  ...['frontTireWidthIn', 'rearTireWidthIn', 'tubeless'],
];

function buildListing(bike, owner, viewer) {
  const setup = owner.getRecord(bike.activeSetupId);
  return {
    bikeId: bike.id,
    setupId: bike.activeSetupId,
    ownerDisplayName: owner.getRecord(owner.id).displayName,
    isOwn: owner === viewer,
    photoUrls: owner
      .listRecords('photo')
      .filter(photo => photo.bikeId === bike.id)
      .map(photo => `/explore/${bike.id}/photos/${photo.id}`),
    bike: pick(bike, PUBLIC_BIKE_FIELDS),
    setup: setup
      ? { ...getSetupValues(setup), condition: setup.condition }
      : null,
  };
}

function listVisibleListings({ server, user }) {
  const { blocks = [], reports = [] } = user;
  return [...server.users.values()]
    .filter(owner => !blocks.some(block => block.ownerId === owner.id))
    .flatMap(owner =>
      owner
        .listRecords('bike')
        .filter(bike => bike.isPublic)
        .map(bike => buildListing(bike, owner, user)),
    )
    .filter(({ bikeId }) => !reports.some(report => report.bikeId === bikeId));
}

function matchesFilters({ bikeId, bike }, filters) {
  const { query = '', type, travel, likeBikeId } = filters;
  return (
    bikeId !== likeBikeId &&
    `${bike.brand} ${bike.model}`.toLowerCase().includes(query.toLowerCase()) &&
    (!type || bike.type === type) &&
    (!travel || bike.forkTravelMm === Number(travel))
  );
}

function setIsPublic({ user, params }, isPublic) {
  const bike = { ...user.getRecord(params.id), isPublic };
  user.putRecord('bike', bike);
  return bike;
}

export const exploreRoutes = {
  'PUT /bikes/{id}/sharing': request => {
    const profile = request.user.getRecord(request.user.id);
    return profile.hasAcceptedCommunityRules
      ? setIsPublic(request, true)
      : createErrorResponse(409, 'COMMUNITY_RULES_NOT_ACCEPTED');
  },
  'DELETE /bikes/{id}/sharing': request => setIsPublic(request, false),
  'GET /explore': request => {
    const listings = listVisibleListings(request).filter(listing =>
      matchesFilters(listing, request.query),
    );
    const startIndex = Number(request.query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      listings: listings.slice(startIndex, endIndex),
      nextCursor: endIndex < listings.length ? String(endIndex) : null,
    };
  },
  'GET /explore/{bikeId}': request =>
    listVisibleListings(request).find(
      listing => listing.bikeId === request.params.bikeId,
    ) ?? createErrorResponse(404, 'LISTING_NOT_FOUND'),
  'POST /explore/{bikeId}/reports': ({ user, params, body }) => {
    user.reports ??= [];
    user.reports.push({ bikeId: params.bikeId, ...body });
  },
  'GET /blocks': ({ user: { blocks = [] } }) =>
    blocks.map(block => omit(block, 'ownerId')),
  'POST /blocks': ({ server, user, body }) => {
    const owner = [...server.users.values()].find(candidate =>
      candidate.getRecord(body.bikeId),
    );
    const block = {
      id: randomUUID(),
      displayName: owner.getRecord(owner.id).displayName,
      createdAt: new Date().toISOString(),
    };
    user.blocks ??= [];
    user.blocks.push({ ...block, ownerId: owner.id });
    return block;
  },
  'DELETE /blocks/{id}': ({ user, params }) => {
    user.blocks = user.blocks.filter(block => block.id !== params.id);
  },
};
