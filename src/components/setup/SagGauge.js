import clamp from 'lodash/clamp';
import { memo } from 'react';
import { View } from 'react-native';

import { getSagStatus } from '../../domain/sag';
import { t } from '../../i18n';
import { createThemedStyles, radii } from '../../theme';

const MARGIN_PERCENT = 8;

function describeGauge(sagPercent, band) {
  if (sagPercent === null) {
    return t('setup.sagGaugeEmpty', band);
  }
  return t('setup.sagGauge', {
    ...band,
    percent: sagPercent,
    status: t(`setup.sagStatus.${getSagStatus(sagPercent, band)}`),
  });
}

/** A track with the target band in green and a marker at `sagPercent`, which may be null. */
export const SagGauge = memo(function SagGauge({ sagPercent, band }) {
  const styles = useStyles();
  const trackSpan = band.max - band.min + 2 * MARGIN_PERCENT;
  const getOffset = percent =>
    `${clamp((percent - band.min + MARGIN_PERCENT) / trackSpan, 0.02, 0.98) * 100}%`;

  return (
    <View
      accessible
      role="img"
      aria-label={describeGauge(sagPercent, band)}
      style={styles.gauge}
    >
      <View style={styles.track} />
      <View
        style={[
          styles.band,
          { left: getOffset(band.min), right: getOffset(band.min) },
        ]}
      />
      {sagPercent === null ? null : (
        <View style={[styles.marker, { left: getOffset(sagPercent) }]} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  gauge: { height: 18, justifyContent: 'center' },
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  band: {
    position: 'absolute',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.sagBand,
  },
  marker: {
    position: 'absolute',
    width: 8,
    height: 18,
    marginLeft: -4,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
