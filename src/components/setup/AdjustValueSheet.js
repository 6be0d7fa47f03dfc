export function AdjustValueSheet() {
  return null;
}
