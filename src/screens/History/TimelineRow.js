import moment from 'moment';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { FeedbackCard, MaintenanceCard, RideCard } from './recordCards';
import { SetupEventCard } from './SetupEventCard';

const ENTRY_CARDS = {
  setup: SetupEventCard,
  feedback: FeedbackCard,
  maintenance: MaintenanceCard,
};

function formatMonth(date) {
  return date.format(date.isSame(moment(), 'year') ? 'MMMM' : 'MMMM YYYY');
}

function DayLabel({ date, style }) {
  return (
    <View
      accessible
      role="heading"
      aria-label={date.format('dddd, MMMM D')}
      style={style}
    >
      <Text variant="numericSmall">{date.format('D')}</Text>
      <Text variant="label" color="textMuted">
        {date.format('ddd')}
      </Text>
    </View>
  );
}

export const TimelineRow = memo(function TimelineRow({
  bike,
  type,
  record,
  timestamp,
  isFirstOfDay,
  isFirstOfMonth,
}) {
  const isStacked = useIsLargeText();
  const date = moment(timestamp);
  const EntryCard = ENTRY_CARDS[record.kind];

  return (
    <View style={styles.row}>
      {isFirstOfMonth ? <SectionLabel label={formatMonth(date)} /> : null}
      <View style={!isStacked && styles.columns}>
        {isFirstOfDay ? (
          <DayLabel
            date={date}
            style={isStacked ? styles.dayLine : styles.dayColumn}
          />
        ) : (
          <View style={!isStacked && styles.dayColumn} />
        )}
        <View style={!isStacked && styles.cardColumn}>
          {type === 'ride' ? (
            <RideCard bike={bike} ride={record} />
          ) : (
            <EntryCard bike={bike} entry={record} />
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.gap },
  columns: { flexDirection: 'row', gap: spacing.gap },
  dayColumn: { minWidth: 40, alignItems: 'center', paddingTop: spacing.small },
  dayLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.small,
    padding: spacing.tight,
  },
  cardColumn: { flex: 1 },
});
