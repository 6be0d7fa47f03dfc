import { resolveSession } from '../services/sessions.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Sets `request.session` to the bearer token's session, or to null. */
export function createSessionLoader(context) {
  return async (request, response, next) => {
    const token = request.get('authorization')?.match(BEARER_PATTERN)?.[1];
    request.session = token ? await resolveSession(context, token) : null;
    next();
  };
}
