import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { useRecord } from '../../data/hooks/records';
import { usePreviousSetup } from '../../data/hooks/timeline';
import { getUndoValues, isSetupEdit } from '../../domain/setupUndo';
import { t } from '../../i18n';
import { sizes, useTheme } from '../../theme';
import { ChangeList } from './ChangeList';
import { getSetupEventIcon } from './icons';
import { TimelineCard } from './TimelineCard';
import { UndoEditButton, UndoSwitchButton } from './undoButtons';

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

function ChangeCard({ entry, isExpanded = true, ...rowProps }) {
  return (
    <TimelineCard
      icon={getSetupEventIcon(entry)}
      tone={entry.event === 'deleted' ? 'neutral' : 'accent'}
      title={entry.summary}
      subtitle={describeEvent(entry)}
      {...rowProps}
    >
      {isExpanded && entry.changes.length > 0 ? (
        <ChangeList changes={entry.changes} />
      ) : null}
    </TimelineCard>
  );
}

function CollapsibleChangeCard({ entry }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <ChangeCard
      entry={entry}
      isExpanded={isExpanded}
      aria-expanded={isExpanded}
      trailing={<Chevron size={sizes.icon} color={colors.textMuted} />}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
}

function EditCard({ bike, entry }) {
  const setup = useRecord('setup', entry.refId);
  const values = getUndoValues(entry, setup, bike);

  return (
    <ChangeCard
      entry={entry}
      trailing={
        values && <UndoEditButton bike={bike} setup={setup} values={values} />
      }
    />
  );
}

/** A switch of setups can have many changes, so they are collapsed unless it can be undone. */
function SwitchCard({ bike, entry }) {
  const previousSetup = usePreviousSetup(bike, entry);

  if (!previousSetup && entry.changes.length > 0) {
    return <CollapsibleChangeCard entry={entry} />;
  }

  return (
    <ChangeCard
      entry={entry}
      trailing={
        previousSetup && (
          <UndoSwitchButton bike={bike} previousSetup={previousSetup} />
        )
      }
    />
  );
}

export function SetupEventCard({ bike, entry }) {
  const EventCard = isSetupEdit(entry) ? EditCard : SwitchCard;
  return <EventCard bike={bike} entry={entry} />;
}
