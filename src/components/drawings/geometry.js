/** Returns "x,y" for a path, at `degrees` clockwise from twelve o'clock around the origin. */
export function formatPolarPoint(radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(radians)).toFixed(1)},${(-radius * Math.cos(radians)).toFixed(1)}`;
}
