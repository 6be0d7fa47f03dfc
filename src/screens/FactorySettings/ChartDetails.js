import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Search from 'lucide-react-native/icons/search';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useServices } from '../../data/AppProvider';
import { useUnits } from '../../data/hooks/records';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { formatMeasuredRange, getPartNoun } from '../../i18n/formatChart';
import { sizes, useTheme } from '../../theme';
import { ChartTable } from './ChartTable';

const PERCENT_UNIT = { symbol: '%', factor: 1, decimals: 1 };

function FactRow({ title, value }) {
  return (
    <ListRow
      accessible
      title={title}
      trailing={
        <Text
          variant={value ? 'subheading' : 'body'}
          color={value ? 'text' : 'textMuted'}
        >
          {value ?? t('factory.details.unknown')}
        </Text>
      }
    />
  );
}

export function ChartDetails({ bike, chart, riderRow }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { links } = useServices();
  const units = useUnits();
  const [isTableOpen, setIsTableOpen] = useState(false);
  const [openManual] = useAction(() => links.openUrl(chart.sourceUrl));

  const { brand, maxPsi, secondaryChamber } = chart;
  const TableChevron = isTableOpen ? ChevronUp : ChevronDown;

  return (
    <>
      <SectionLabel label={t('factory.details.title', { brand })} />
      <ListCard>
        <FactRow
          title={t('factory.details.maximum')}
          value={maxPsi && formatMeasurement(maxPsi, units.suspensionPressure)}
        />
        <FactRow
          title={t('factory.details.sag')}
          value={formatMeasuredRange(
            chart.sagFromPercent,
            chart.sagToPercent,
            PERCENT_UNIT,
          )}
        />
        {secondaryChamber ? (
          <FactRow
            title={t('factory.details.secondaryChamber')}
            value={upperFirst(secondaryChamber)}
          />
        ) : null}
      </ListCard>
      <ListCard>
        <ListRow
          icon={Table2}
          title={t('factory.details.table')}
          subtitle={t('factory.details.tableHint')}
          aria-expanded={isTableOpen}
          trailing={<TableChevron size={sizes.icon} color={colors.textMuted} />}
          onPress={() => setIsTableOpen(!isTableOpen)}
        />
        {isTableOpen ? <ChartTable chart={chart} riderRow={riderRow} /> : null}
        {chart.sourceUrl ? (
          <ListRow
            role="link"
            icon={BookOpenText}
            title={t('factory.details.manual', { brand })}
            subtitle={t('factory.details.manualHint')}
            trailing={
              <ExternalLink size={sizes.icon} color={colors.textMuted} />
            }
            onPress={openManual}
          />
        ) : null}
        <ListRow
          icon={Search}
          title={t('factory.details.relink', { part: getPartNoun(chart.kind) })}
          subtitle={t('factory.details.relinkHint')}
          onPress={() => navigation.navigate('BikeForm', { bikeId: bike.id })}
        />
      </ListCard>
    </>
  );
}
