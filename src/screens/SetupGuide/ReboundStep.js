import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import { ArticleLink } from '../../components/ArticleLink';
import { ReboundDiagram } from '../../components/drawings/ReboundDiagram';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useBikeCharts } from '../../data/hooks/catalog';
import { findChartRebound } from '../../domain/guideStart';
import {
  getFieldName,
  getFieldValue,
  listPositions,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { GuideLayout } from './GuideLayout';
import { ReboundCard } from './ReboundCard';

const PARAMETERS = ['maxRebound', 'rebound', 'hsr'];
const CURB_TEST_CLICKS = 2;

function CurbTest({ hasShock }) {
  return (
    <>
      <SectionLabel label={t('guide.rebound.curbTest.title')} />
      <ListCard>
        <Text style={styles.instructions}>
          {t(`guide.rebound.curbTest.${hasShock ? 'bothEnds' : 'forkOnly'}`)}
        </Text>
        <ListRow
          icon={Check}
          tone="success"
          title={t('guide.rebound.curbTest.right')}
          subtitle={t('guide.rebound.curbTest.rightAction')}
        />
        <ListRow
          icon={RotateCw}
          tone="warning"
          title={t('guide.rebound.curbTest.fast')}
          subtitle={t('setup.instructions.slower', { count: CURB_TEST_CLICKS })}
        />
        <ListRow
          icon={RotateCcw}
          tone="warning"
          title={t('guide.rebound.curbTest.slow')}
          subtitle={t('setup.instructions.faster', { count: CURB_TEST_CLICKS })}
        />
      </ListCard>
    </>
  );
}

export function ReboundStep({ form, pager }) {
  const charts = useBikeCharts(form.bike);
  const positions = listPositions(form.bike);
  const fieldNames = positions.flatMap(position =>
    PARAMETERS.map(parameter => getFieldName(position, parameter)),
  );

  return (
    <GuideLayout
      pager={pager}
      heading={t('guide.rebound.heading')}
      introduction={t('guide.rebound.introduction')}
      action={{ onPress: form.handleSubmit(fieldNames, pager.goForward) }}
    >
      <ReboundDiagram />
      {positions.map(position => (
        <ReboundCard
          key={position}
          form={form}
          position={position}
          chartClicks={findChartRebound(
            charts[position],
            getFieldValue(form.draft, position, 'psi'),
          )}
        />
      ))}
      <CurbTest hasShock={positions.includes('shock')} />
      <ArticleLink
        articleId="set-your-rebound"
        label={t('guide.rebound.article')}
      />
    </GuideLayout>
  );
}

const styles = StyleSheet.create({
  instructions: { paddingVertical: spacing.medium },
});
