import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { BikeTile } from '../../components/drawings/BikeTile';
import { EmptyState } from '../../components/EmptyState';
import { SectionLabel } from '../../components/SectionLabel';
import { useContent } from '../../data/hooks/content';
import { searchFactoryCharts } from '../../domain/factoryChartSearch';
import { getFieldValue, getTravelMm } from '../../domain/setupFields';
import { t } from '../../i18n';
import { getPartNoun } from '../../i18n/formatChart';
import { Alternatives } from './Alternatives';
import { Candidates } from './Candidates';

function BikeMessage({ bike, ...emptyStateProps }) {
  return (
    <EmptyState
      illustration={<BikeTile bike={bike} style={styles.tile} />}
      {...emptyStateProps}
    />
  );
}

export function CoilNote({ bike, position }) {
  return (
    <>
      <BikeMessage
        bike={bike}
        title={t('factory.coil.title')}
        message={t('factory.coil.message')}
      />
      <Alternatives bike={bike} position={position} />
    </>
  );
}

/** An air spring with no chart, or (`isLinked`) with a chart that has no rows. */
export function MissingChart({ bike, position, isLinked, picker }) {
  const { items: factoryCharts } = useContent('factoryCharts');

  const model = getFieldValue(bike, position, 'model');
  const candidates =
    model && !isLinked
      ? searchFactoryCharts(factoryCharts, {
          query: model,
          kind: position,
          year: bike.year,
          travelMm: getTravelMm(bike, position),
        })
      : [];

  if (!model) {
    return (
      <>
        <BikeMessage
          bike={bike}
          title={t('factory.unnamed.title', { part: getPartNoun(position) })}
          message={t('factory.unnamed.message')}
        >
          <Button
            variant="inverse"
            label={t('factory.alternatives.catalog')}
            onPress={picker.openSearch}
          />
        </BikeMessage>
        <Alternatives bike={bike} position={position} />
      </>
    );
  }

  return (
    <>
      {candidates.length > 0 ? (
        <>
          <Candidates
            bike={bike}
            position={position}
            candidates={candidates}
            picker={picker}
          />
          <SectionLabel label={t('factory.candidates.alternatives')} />
        </>
      ) : (
        <BikeMessage
          bike={bike}
          title={t('factory.noData.title')}
          message={t('factory.noData.message', { model })}
        />
      )}
      <Alternatives
        bike={bike}
        position={position}
        onOpenCatalog={picker.openSearch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'stretch', height: 150 },
});
