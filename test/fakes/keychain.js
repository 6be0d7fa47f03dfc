export function createFakeKeychain() {
  const entries = new Map();
  return {
    readToken: async () => entries.get('token') ?? null,
    saveToken: async token => entries.set('token', token),
    clearToken: async () => entries.delete('token'),
    readTokensToRevoke: async () => entries.get('tokensToRevoke') ?? [],
    saveTokensToRevoke: async tokens => entries.set('tokensToRevoke', tokens),
  };
}
