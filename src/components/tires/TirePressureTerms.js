import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, View } from 'react-native';

import { useProfile, useUnits } from '../../data/hooks/records';
import {
  getTirePressureTerms,
  MAX_TIRE_PSI,
  MIN_TIRE_PSI,
} from '../../domain/tirePressure';
import { convertToDisplayValue, getPreciseUnit } from '../../domain/units';
import { t } from '../../i18n';
import {
  formatMeasurement,
  formatNumber,
  formatValue,
} from '../../i18n/format';
import { sizes, spacing, useTheme } from '../../theme';
import { ArticleLink } from '../ArticleLink';
import { Figure } from '../Figure';
import { Footnote } from '../Footnote';
import { ListCard } from '../List';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

function TermRow({ psi, isSigned = true, ...rowProps }) {
  const { colors } = useTheme();
  const unit = getPreciseUnit(useUnits().tirePressure);
  const amount = convertToDisplayValue(psi, unit);
  const sign = isSigned && amount > 0 ? '+' : '';

  return (
    <ListRow
      trailing={
        <View style={styles.term}>
          <Figure
            variant="bodyStrong"
            value={`${sign}${formatNumber(amount)}`}
            suffix={unit.symbol}
          />
          <View style={styles.chevron}>
            {rowProps.onPress ? (
              <ChevronRight size={sizes.iconSmall} color={colors.textMuted} />
            ) : null}
          </View>
        </View>
      }
      {...rowProps}
    />
  );
}

/** What went into the calculator's pressures. Each input opens the form that changes it. */
export function TirePressureTerms({ bike }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const units = useUnits();
  const terms = getTirePressureTerms(profile, bike);
  const tubeKey = bike.tubeless ? 'tubeless' : 'tubes';
  const openBikeForm = () =>
    navigation.navigate('BikeForm', { bikeId: bike.id });

  return (
    <>
      <SectionLabel label={t('tires.terms.title')} />
      <ListCard>
        <TermRow
          icon={Weight}
          title={t('tires.terms.weight', {
            weight: formatMeasurement(terms.systemWeightKg, units.weight),
          })}
          subtitle={t('tires.terms.weightParts', {
            rider: formatValue(profile.riderWeightKg, units.weight),
            gear: formatValue(profile.gearWeightKg, units.weight),
            bike: formatValue(terms.bikeWeightKg, units.weight),
          })}
          psi={terms.weightPsi}
          isSigned={false}
          onPress={() => navigation.navigate('Profile')}
        />
        <TermRow
          icon={MoveHorizontal}
          title={t('tires.terms.width', { width: bike.rearTireWidthIn })}
          subtitle={t('tires.terms.widthHint')}
          psi={terms.widthPsi}
          onPress={openBikeForm}
        />
        <TermRow
          icon={CircleDot}
          title={t(`tires.terms.${tubeKey}`)}
          subtitle={t(`tires.terms.${tubeKey}Hint`)}
          psi={terms.tubelessPsi}
          onPress={openBikeForm}
        />
        <TermRow
          icon={Bike}
          title={t('tires.terms.front')}
          subtitle={t('tires.terms.frontHint')}
          psi={terms.frontOffsetPsi}
        />
      </ListCard>
      <Footnote>
        {t('tires.terms.footnote', {
          bikeType: t(`setup.bikeTypes.${bike.type}`),
          min: formatValue(MIN_TIRE_PSI, units.tirePressure),
          max: formatMeasurement(MAX_TIRE_PSI, units.tirePressure),
        })}
      </Footnote>
      <ArticleLink
        articleId="choose-tire-pressure"
        label={t('tires.article')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  chevron: { width: sizes.iconSmall, marginRight: -spacing.tight },
});
