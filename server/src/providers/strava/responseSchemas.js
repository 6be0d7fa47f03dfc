import { z } from 'zod';

const MAX_NAME_LENGTH = 120;

/** Splits a scope list. The redirect separates scopes by commas, the token response by spaces. */
export function parseScopes(scopeList) {
  return scopeList.split(/[ ,]+/);
}

/** Reads a 64-bit id as text. JSON.parse rounds a number past 2^53, so its `_str` twin comes first. */
export function readTextId(object, key) {
  return object[`${key}_str`] ?? String(object[key]);
}

const idShape = { id: z.number(), id_str: z.string().optional() };

/** A name typed by the athlete, cut to what a Ride and PostgreSQL's jsonb can hold. */
const nameSchema = z
  .string()
  .nullish()
  .transform(
    name =>
      name?.replaceAll('\0', '').slice(0, MAX_NAME_LENGTH).toWellFormed() ||
      null,
  );

const tokenShape = {
  access_token: z.string(),
  refresh_token: z.string(),
  expires_at: z.number(),
};

function convertTokens(body) {
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token,
    expiresAt: new Date(body.expires_at * 1000),
  };
}

export const tokensSchema = z.object(tokenShape).transform(convertTokens);

export const grantSchema = z
  .object({
    ...tokenShape,
    athlete: z.object(idShape),
    scope: z.string().optional(),
  })
  .transform(body => ({
    athleteId: readTextId(body.athlete, 'id'),
    scopes: body.scope ? parseScopes(body.scope) : null,
    tokens: convertTokens(body),
  }));

export const activitySchema = z
  .object({
    ...idShape,
    sport_type: z.string(),
    trainer: z.boolean().nullish(),
    start_date: z.coerce.date(),
    moving_time: z.number(),
    distance: z.number(),
    gear_id: z.string().nullish(),
    device_name: nameSchema,
  })
  .transform(activity => ({
    id: readTextId(activity, 'id'),
    sportType: activity.sport_type,
    isOnTrainer: activity.trainer === true,
    startDate: activity.start_date,
    movingTimeS: activity.moving_time,
    distanceM: activity.distance,
    gearId: activity.gear_id || null,
    deviceName: activity.device_name,
  }));

export const gearNameSchema = z
  .object({ name: nameSchema })
  .transform(gear => gear.name);
