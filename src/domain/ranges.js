export function getMidpoint({ min, max }) {
  return (min + max) / 2;
}
