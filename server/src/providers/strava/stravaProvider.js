export function createStravaProvider() {
  return {};
}
