import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { HeroCard } from './Card';
import { BikeScene } from './drawings/BikeScene';
import { Text } from './Text';

// A short screen gets a shorter scene, which keeps the button in view.
const SCENE_HEIGHT_FRACTION = 0.3;

/** The hero of an empty tab, with its one action. */
export function InvitationCard({
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}) {
  const { height } = useWindowDimensions();

  return (
    <HeroCard style={styles.card}>
      <BikeScene height={height * SCENE_HEIGHT_FRACTION} />
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      <Button
        icon={actionIcon}
        label={actionLabel}
        onPress={onAction}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: -spacing.small },
  button: { marginTop: spacing.gutter },
});
