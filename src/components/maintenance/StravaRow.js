export function StravaRow() {
  return null;
}
