export async function startAiStandIn() {
  return { url: 'http://127.0.0.1:0', environment: {}, stop: async () => {} };
}
