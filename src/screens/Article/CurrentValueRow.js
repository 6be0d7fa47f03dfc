import upperFirst from 'lodash/upperFirst';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Figure } from '../../components/Figure';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { calculateSagPercent } from '../../domain/sag';
import { getClickOrigin } from '../../domain/setupLimits';
import { t } from '../../i18n';
import { formatValue } from '../../i18n/format';
import { sizes, useTheme } from '../../theme';

/** Returns a click count's origin or sag's percentage, and null for other fields. */
function describeValue({ name, position, parameter, damping }, bike, setup) {
  if (damping) {
    return t(`setup.origins.${getClickOrigin(name, setup)}`);
  }
  const sagPercent =
    parameter === 'sagMm' ? calculateSagPercent(setup, bike, position) : null;
  return sagPercent === null ? null : t('setup.percent', { value: sagPercent });
}

export function CurrentValueRow({ field, bike, setup, onPress }) {
  const { colors } = useTheme();
  const unit = useUnits()[field.quantity];

  const title = t(`setup.fields.${field.name}`);
  const value = setup[field.name];
  const chevron = (
    <ChevronRight size={sizes.iconSmall} color={colors.textMuted} />
  );

  if (value === null) {
    return (
      <ListRow
        title={title}
        aria-label={`${title}, ${t('common.notSet')}`}
        trailing={
          <>
            <Text color="textMuted">{t('common.notSet')}</Text>
            {chevron}
          </>
        }
        onPress={onPress}
      />
    );
  }

  const figure = formatValue(value, unit);
  const symbol = field.damping
    ? t('setup.clicks', { count: Math.abs(value) })
    : unit.symbol;
  const detail = describeValue(field, bike, setup);

  return (
    <ListRow
      title={title}
      subtitle={upperFirst(detail)}
      aria-label={[title, `${figure} ${symbol}`.trim(), detail]
        .filter(Boolean)
        .join(', ')}
      trailing={
        <>
          <Figure value={figure} suffix={symbol} />
          {chevron}
        </>
      }
      onPress={onPress}
    />
  );
}
