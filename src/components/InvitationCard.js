import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { HeroCard } from './Card';
import { BikeScene } from './drawings/BikeScene';
import { Text } from './Text';

/** The hero of an empty tab, with its one action. */
export function InvitationCard({
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}) {
  return (
    <HeroCard style={styles.card}>
      <BikeScene height={270} />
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
