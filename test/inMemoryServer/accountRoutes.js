export const accountRoutes = {
  'POST /auth/session': ({ server, body }) =>
    server.createSession(body.identityToken),
  'DELETE /auth/session': ({ server, token }) => {
    server.sessions.delete(token);
  },
  'DELETE /account': ({ server, user }) => {
    server.users.delete(user.login);
  },
};
