import groupBy from 'lodash/groupBy';
import Factory from 'lucide-react-native/icons/factory';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { HeroCard } from '../../components/Card';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { coversTravel } from '../../domain/chartCoverage';
import { getModelName } from '../../domain/factoryChartSearch';
import { getFieldValue, getTravelMm } from '../../domain/setupFields';
import { t } from '../../i18n';
import { describeCoverage, getPartNoun } from '../../i18n/formatChart';

const MAX_CHART_COUNT = 3;
const MAX_MODEL_COUNT = 3;

/** Offers the likeliest charts to confirm with one tap, and each model's other charts through its questions. */
export function Candidates({ bike, position, candidates, picker }) {
  const part = getPartNoun(position);
  const likelyCharts = candidates
    .filter(chart => coversTravel(chart, getTravelMm(bike, position)))
    .slice(0, MAX_CHART_COUNT);
  const otherModels = Object.entries(groupBy(candidates, getModelName))
    .map(([name, charts]) => ({ name, charts }))
    .filter(({ charts }) => charts.some(chart => !likelyCharts.includes(chart)))
    .slice(0, MAX_MODEL_COUNT);

  return (
    <>
      <HeroCard>
        <Text role="heading" variant="heading">
          {t('factory.candidates.title', { part })}
        </Text>
        <Text color="textMuted">
          {t('factory.candidates.message', {
            part,
            model: getFieldValue(bike, position, 'model'),
          })}
        </Text>
      </HeroCard>
      <ListCard>
        {likelyCharts.map(chart => (
          <ListRow
            key={chart.id}
            icon={Factory}
            title={chart.name}
            subtitle={describeCoverage([chart])}
            onPress={() => picker.pickChart(chart)}
          />
        ))}
        {otherModels.map(model => (
          <ListRow
            key={model.name}
            icon={SlidersHorizontal}
            tone="neutral"
            title={t('factory.candidates.allVersions', { model: model.name })}
            subtitle={describeCoverage(model.charts)}
            onPress={() => picker.narrowModel(model)}
          />
        ))}
      </ListCard>
    </>
  );
}
