import { StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { typography, useTheme } from '../../theme';
import { HeroCard } from '../Card';
import { Tube } from './Tube';

/** A dark card with a 358 × 170 canvas. Screen readers get `description` in place of the drawing. */
export function Diagram({ description, children }) {
  return (
    <HeroCard
      accessible
      role="img"
      aria-label={description}
      style={styles.card}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 358 170"
        preserveAspectRatio="xMidYMid slice"
      >
        {children}
      </Svg>
    </HeroCard>
  );
}

export function DiagramLabel({ text, isStrong = false, ...textProps }) {
  const { colors } = useTheme();

  return (
    <SvgText
      fill={isStrong ? colors.text : colors.textMuted}
      fontFamily={typography[isStrong ? 'heading' : 'caption'].fontFamily}
      fontSize={isStrong ? 16 : 13}
      {...textProps}
    >
      {text}
    </SvgText>
  );
}

/** A dashed line from a part to its label. */
export function LeaderLine({ path }) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.textMuted}
      strokeDasharray="3 4"
    />
  );
}

export function Arrow({ path }) {
  return <Tube path={path} color={useTheme().colors.text} width={2} />;
}

const styles = StyleSheet.create({
  card: { aspectRatio: 358 / 170, padding: 0 },
});
