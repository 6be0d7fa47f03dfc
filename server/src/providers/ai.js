export function createAiProvider() {
  return {};
}
