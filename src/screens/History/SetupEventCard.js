import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { isSetupEdit } from '../../domain/setupUndo';
import { t } from '../../i18n';
import { sizes, useTheme } from '../../theme';
import { ChangeList } from './ChangeList';
import { getSetupEventIcon } from './icons';
import { TimelineCard } from './TimelineCard';
import { UndoButton } from './UndoButton';

function describeCreation({ setupSource = 'manual', sourceName }) {
  return t(`history.created.${setupSource}`, {
    context: sourceName ? 'named' : undefined,
    sourceName,
  });
}

function describeEvent(entry) {
  return entry.event === 'created'
    ? describeCreation(entry)
    : t(`history.events.${entry.event}`, { count: entry.changes.length });
}

/** An edit always lists its changes. A switch of setups can have many, so it lists them on a tap. */
export function SetupEventCard({ bike, entry }) {
  const { colors } = useTheme();
  const isEdit = isSetupEdit(entry);
  const [isExpanded, setIsExpanded] = useState(isEdit);

  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const disclosureProps = {
    'aria-expanded': isExpanded,
    trailing: <Chevron size={sizes.icon} color={colors.textMuted} />,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <TimelineCard
      icon={getSetupEventIcon(entry)}
      tone={entry.event === 'deleted' ? 'neutral' : 'accent'}
      title={entry.summary}
      subtitle={describeEvent(entry)}
      trailing={<UndoButton bike={bike} entry={entry} />}
      {...(!isEdit && entry.changes.length > 0 && disclosureProps)}
    >
      {isExpanded ? <ChangeList changes={entry.changes} /> : null}
    </TimelineCard>
  );
}
