import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../data/AppProvider';
import { useActiveSetup } from '../../data/hooks/records';
import { getSetupField } from '../../domain/setupFields';
import { listAdjustments } from '../../domain/setupVersions';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { describeClickOrigins } from '../../i18n/format';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useConfirm } from '../overlays/DialogProvider';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { ChangeChecklist } from './ChangeChecklist';

function Steps({ setup, changes, ...checklistProps }) {
  if (changes.length === 0) {
    return (
      <Notice
        icon={CircleCheck}
        tone="success"
        title={t('setups.checklist.noChanges')}
      />
    );
  }
  return (
    <View>
      <ChangeChecklist changes={changes} {...checklistProps} />
      {changes.some(({ field }) => getSetupField(field).damping) ? (
        <Text variant="caption" color="textMuted">
          {describeClickOrigins(setup)}
        </Text>
      ) : null}
    </View>
  );
}

function getProgress(changes, checkedFields) {
  const checkedChanges = changes.filter(({ field }) =>
    checkedFields.includes(field),
  );
  return { checkedCount: checkedChanges.length, totalCount: changes.length };
}

function ProgressBadge({ checkedCount, totalCount, tone }) {
  return totalCount > 0 ? (
    <Badge
      tone={checkedCount === totalCount ? 'success' : tone}
      label={t('setups.checklist.progress', { checkedCount, totalCount })}
    />
  ) : null;
}

function describeUnsavedSteps({ checkedCount, totalCount }) {
  const messageKey = checkedCount < totalCount ? 'partialMessage' : 'message';
  return {
    title: t('setups.checklist.unsaved.title'),
    message: t(`setups.checklist.unsaved.${messageKey}`, {
      checkedCount,
      totalCount,
    }),
    cancelLabel: t('setups.checklist.unsaved.cancel'),
  };
}

/**
 * The steps from the bike's active setup to `setup`, with a checkbox for each.
 * `onConfirm` saves the switch. Closing with a step checked asks whether to save,
 * since the bike has changed. `variant` is that of the main button.
 */
export function ChecklistSheet({
  bike,
  setup,
  title,
  subtitle,
  variant,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}) {
  const { haptics } = useServices();
  const confirm = useConfirm();
  const activeSetup = useActiveSetup(bike);
  const [checkedFields, setCheckedFields] = useState([]);
  const [saveSwitch] = useAction(onConfirm);

  const changes = listAdjustments(bike, activeSetup, setup);
  const progress = getProgress(changes, checkedFields);
  const tone = variant === 'wet' ? 'wet' : 'accent';

  function handleCheck(fields) {
    haptics.playTick();
    setCheckedFields(fields);
  }

  function askToSave() {
    return confirm({
      ...describeUnsavedSteps(progress),
      confirmLabel,
      isDestructive: variant === 'destructive',
    });
  }

  async function handleClose() {
    onClose();
    if (progress.checkedCount > 0 && (await askToSave())) {
      await saveSwitch();
    }
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      accessory={<ProgressBadge {...progress} tone={tone} />}
      onClose={handleClose}
    >
      <Steps
        setup={setup}
        changes={changes}
        checkedFields={checkedFields}
        onCheckedFieldsChange={handleCheck}
        tone={tone}
      />
      {children}
      <View>
        <Button variant={variant} label={confirmLabel} onPress={saveSwitch} />
        <Button
          isCompact
          variant="plain"
          label={t('common.close')}
          onPress={handleClose}
        />
      </View>
    </Sheet>
  );
}
