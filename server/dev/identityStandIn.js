import { createInvalidTokenError } from '../src/providers/identityToken.js';

const TEST_LOGIN_PATTERN = /^dev:[\w.@-]{1,80}$/;

/** Replaces Apple and Google: the identity token `dev:<login>` signs that login in. */
export const identityStandIn = {
  async verifyIdentity({ identityToken }) {
    if (!TEST_LOGIN_PATTERN.test(identityToken)) {
      throw createInvalidTokenError('expected dev:<login>');
    }
    return { subject: identityToken };
  },
  exchangeAuthorizationCode: async () => 'development-refresh-token',
  revokeRefreshToken: async () => {},
};
