import { Path } from 'react-native-svg';

/** A round-ended stroke, the building block of the bike drawing. */
export function Tube({ path, color, width }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
