import { useState } from 'react';

import { Button } from '../../components/Button';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/Screen';
import { useSetupForm } from '../../components/setup/useSetupForm';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { EditorTabs } from './EditorTabs';
import { findFieldTab, listTabs } from './tabs';
import { TextCard } from './TextCard';

const LONG_NAME_LENGTH = 24;

function NameCard({ setupForm, setup, isNew }) {
  const isLongName = setup.name.length > LONG_NAME_LENGTH;
  return (
    <TextCard
      setupForm={setupForm}
      fieldName="name"
      variant={isLongName ? 'bodyStrong' : 'numericSmall'}
      selectTextOnFocus={isNew}
    />
  );
}

function SaveButton({ isNew, changeCount, onPress }) {
  const label = isNew
    ? t('editor.saveNew')
    : t('editor.saveChanges', { count: changeCount });
  return <Button label={label} onPress={onPress} />;
}

/** `onSave` stores the draft. `onSaved` then leaves the screen. */
export function SetupForm({
  header,
  bike,
  setup,
  isNew = false,
  initialFieldName,
  onSave,
  onSaved,
  children,
}) {
  const showToast = useToast();
  const tabs = listTabs(bike);
  const [selectedTabId, setSelectedTabId] = useState(
    (findFieldTab(tabs, initialFieldName) ?? tabs[0]).id,
  );
  const setupForm = useSetupForm({
    bike,
    setup,
    fieldNames: ['name', ...tabs.flatMap(tab => tab.fieldNames)],
  });
  const changeCount = setupForm.changedFields.length;
  const releaseGuard = useDiscardGuard(changeCount > 0);

  async function saveDraft(draft) {
    await onSave(draft);
    if (isNew || changeCount > 0) {
      showToast(t('editor.saved'));
    }
    releaseGuard();
    onSaved();
  }

  function showFirstError(errors) {
    const [[fieldName, { message }]] = Object.entries(errors);
    setSelectedTabId(findFieldTab(tabs, fieldName)?.id ?? selectedTabId);
    // The field can be below the fold of its tab.
    showToast(`${t(`setup.fields.${fieldName}`)}: ${message}`, {
      isError: true,
    });
  }

  const [submit] = useAction(setupForm.handleSubmit(saveDraft, showFirstError));

  return (
    <Screen
      header={header}
      footer={
        <SaveButton isNew={isNew} changeCount={changeCount} onPress={submit} />
      }
    >
      {children}
      <NameCard setupForm={setupForm} setup={setup} isNew={isNew} />
      <EditorTabs
        setupForm={setupForm}
        tabs={tabs}
        selectedTabId={selectedTabId}
        initialFieldName={initialFieldName}
        onSelect={setSelectedTabId}
      />
    </Screen>
  );
}
