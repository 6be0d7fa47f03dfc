import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import {
  STATE_COLORS,
  STATE_TONES,
} from '../../components/maintenance/taskStates';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUnits } from '../../data/hooks/records';
import { getManualId } from '../../domain/taskTypes';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import {
  formatTaskName,
  formatUsage,
  formatUsageValue,
} from '../../i18n/formatMaintenance';
import { spacing } from '../../theme';
import { ManualButton } from './ManualButton';
import { ProgressRing } from './ProgressRing';

const HERO_TONES = { ...STATE_TONES, due: 'dangerSolid' };
const MAX_LARGE_FIGURE_LENGTH = 3;

// The ring has a fixed size, so its text does not scale. The task's sheet repeats the figures.
function UsageRing({ progress }) {
  const units = useUnits();
  const { kind, used, interval } = progress.leadingCounter;
  const usedText = formatUsageValue(used, kind, units);
  const isLongFigure = usedText.length > MAX_LARGE_FIGURE_LENGTH;

  return (
    <ProgressRing
      fraction={progress.fraction}
      color={STATE_COLORS[progress.state].fill}
    >
      <Text
        variant={isLongFigure ? 'heading' : 'numeric'}
        maxFontSizeMultiplier={1}
      >
        {usedText}
      </Text>
      <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1}>
        {t('maintenance.ofInterval', {
          interval: formatUsage(interval, kind, units),
        })}
      </Text>
    </ProgressRing>
  );
}

export function TaskHero({ task, progress, onOpen, onOpenManual }) {
  const isStacked = useIsLargeText();

  return (
    <HeroCard style={styles.card}>
      <Touchable
        onPress={() => onOpen(task)}
        style={[styles.summary, !isStacked && styles.row]}
      >
        <UsageRing progress={progress} />
        <View style={styles.text}>
          <Badge
            tone={HERO_TONES[progress.state]}
            label={t(`maintenance.heroStates.${progress.state}`)}
          />
          <Text variant="heading" numberOfLines={3}>
            {formatTaskName(task.type)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('maintenance.lastDone', { date: formatDate(task.lastDoneAt) })}
          </Text>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <Button
          isCompact
          icon={Check}
          label={t('maintenance.markDone')}
          onPress={() => onOpen(task)}
          style={styles.action}
        />
        {getManualId(task) ? (
          <ManualButton
            onPress={() => onOpenManual(task)}
            style={styles.action}
          />
        ) : null}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  summary: { gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.tight },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  action: { flexGrow: 1, paddingHorizontal: spacing.gap },
});
