import range from 'lodash/range';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../data/AppProvider';
import { MAX_RATING, RATING_FIELDS } from '../../domain/symptoms';
import { t } from '../../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const RATINGS = range(1, MAX_RATING + 1);
const LABEL_WIDTH = '23%';
// A narrower screen has no room for a label beside five full-size targets.
const MIN_INLINE_WIDTH = 360;

function RatingOption({ positionLabel, rating, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={t('feedback.rating.option', {
        position: positionLabel,
        rating,
      })}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text variant="button" color={isSelected ? 'onAccent' : 'text'}>
        {rating}
      </Text>
    </Touchable>
  );
}

/** Asks for `ratings`: `{frontRating, rearRating}`, each null until it is chosen. */
export function RatingCard({ ratings, onChange }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;

  function selectRating(ratingField, rating) {
    haptics.playTick();
    onChange({ ...ratings, [ratingField]: rating });
  }

  return (
    <Card style={styles.card}>
      {Object.entries(RATING_FIELDS).map(([position, ratingField]) => {
        const label = t(`feedback.positions.${position}`);
        return (
          <View
            key={position}
            style={isInline ? styles.inlineRow : styles.stackedRow}
          >
            <Text variant="bodyStrong" style={isInline && styles.inlineLabel}>
              {label}
            </Text>
            <View role="radiogroup" aria-label={label} style={styles.scale}>
              {RATINGS.map(rating => (
                <RatingOption
                  key={rating}
                  positionLabel={label}
                  rating={rating}
                  isSelected={rating === ratings[ratingField]}
                  onPress={() => selectRating(ratingField, rating)}
                />
              ))}
            </View>
          </View>
        );
      })}
      <View
        style={[styles.scale, styles.legend, isInline && styles.inlineLegend]}
      >
        <Text variant="caption" color="textMuted">
          {t('feedback.rating.lowest')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('feedback.rating.highest')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.small, paddingBottom: spacing.medium },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { gap: spacing.tight },
  inlineLabel: { width: LABEL_WIDTH },
  scale: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  legend: { paddingHorizontal: 6 },
  inlineLegend: { marginLeft: LABEL_WIDTH },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
