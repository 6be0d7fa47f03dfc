import { HeroCard } from '../../components/Card';
import { BikeScene } from '../../components/drawings/BikeScene';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { TASK_ICONS } from '../../components/maintenance/taskIcons';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { buildStarterPlan } from '../../domain/taskTypes';
import { t } from '../../i18n';
import { describeInterval, formatTaskName } from '../../i18n/formatMaintenance';

/** The empty state: a preview of the tasks that one tap adds. */
export function StarterPlan({ bike }) {
  const units = useUnits();
  const tasks = buildStarterPlan(bike);

  return (
    <>
      <HeroCard>
        <BikeScene bike={bike} height={200} />
        <Text role="heading" variant="heading">
          {t('maintenance.starter.title')}
        </Text>
        <Text color="textMuted">
          {t('maintenance.starter.message', { bike: bike.name })}
        </Text>
      </HeroCard>
      <SectionLabel
        label={t('maintenance.starter.tasks', { count: tasks.length })}
      />
      <ListCard>
        {tasks.map(task => (
          <ListRow
            key={task.type}
            icon={TASK_ICONS[task.type]}
            title={formatTaskName(task.type)}
            subtitle={describeInterval(task, bike, units)}
          />
        ))}
      </ListCard>
    </>
  );
}
