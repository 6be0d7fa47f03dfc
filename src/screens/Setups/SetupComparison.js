import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Figure } from '../../components/Figure';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { ChangeChecklist } from '../../components/setup/ChangeChecklist';
import { useUnits } from '../../data/hooks/records';
import { compareSetups } from '../../domain/setupVersions';
import { t } from '../../i18n';
import { formatValue } from '../../i18n/format';

/** The differences between two setups, then the values that they share. */
export function SetupComparison({ bike, oldSetup, newSetup }) {
  const units = useUnits();
  const { changes, equalFields } = compareSetups(bike, oldSetup, newSetup);

  return (
    <>
      {changes.length > 0 ? (
        <>
          <SectionLabel
            label={t('setups.compare.differences', { count: changes.length })}
          />
          <ListCard>
            <ChangeChecklist changes={changes} />
          </ListCard>
        </>
      ) : (
        <Notice
          icon={CircleCheck}
          tone="success"
          title={t('setups.compare.identical')}
        />
      )}
      {equalFields.length > 0 ? (
        <>
          <SectionLabel label={t('setups.compare.equal')} />
          <ListCard>
            {equalFields.map(({ name, quantity }) => (
              <ListRow
                key={name}
                title={t(`setup.fields.${name}`)}
                trailing={
                  <Figure
                    variant="subheading"
                    value={formatValue(newSetup[name], units[quantity])}
                    suffix={units[quantity].symbol}
                  />
                }
              />
            ))}
          </ListCard>
        </>
      ) : null}
    </>
  );
}
