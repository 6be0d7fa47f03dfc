import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/List';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { MAX_RATING } from '../../domain/symptoms';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

/** Every value of a run with its rating, in the order ridden. */
export function ResultList({ results, best, formatter }) {
  return (
    <>
      <SectionLabel label={t('feedback.result.runs')} />
      <ListCard>
        {results.map((result, index) => {
          const isBest = result === best;
          const valueText = formatter.describeValue(result.value);
          return (
            <View key={index} style={styles.result}>
              <View style={styles.row}>
                <Text variant="bodyStrong">{valueText}</Text>
                <Text
                  variant="captionStrong"
                  color={isBest ? 'accentText' : 'textMuted'}
                >
                  {joinDetails(
                    isBest && t('feedback.result.best'),
                    t('feedback.rating.given', { rating: result.rating }),
                  )}
                </Text>
              </View>
              <ProgressBar
                label={valueText}
                fraction={result.rating / MAX_RATING}
                color={isBest ? 'accent' : 'control'}
              />
            </View>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.small, paddingVertical: spacing.medium },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
