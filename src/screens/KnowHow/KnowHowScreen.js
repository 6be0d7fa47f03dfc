export function KnowHowScreen() {
  return null;
}
