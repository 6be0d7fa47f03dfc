export const accountRoutes = {
  'POST /auth/session': ({ server, body }) =>
    server.createSession(body.identityToken),
  'DELETE /auth/session': ({ server, token }) => {
    server.sessions.delete(token);
  },
  'DELETE /account': ({ server, user }) => server.deleteUser(user),
  'GET /accounts/{id}/status': ({ server, params }) => ({
    isDeleted: server.deletedUserIds.has(params.id),
  }),
};
