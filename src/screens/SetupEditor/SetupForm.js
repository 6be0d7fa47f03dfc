import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSetupForm } from '../../components/setup/useSetupForm';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { TabContent } from './TabContent';
import { findFieldTab, listTabs } from './tabs';
import { TextCard } from './TextCard';

const LONG_NAME_LENGTH = 24;

function ErrorIcon({ size }) {
  return <CircleAlert size={size} color={useTheme().colors.danger} />;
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
  const hasError = tab => tab.fieldNames.some(name => setupForm.errors[name]);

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

  async function selectTab(tabId) {
    Keyboard.dismiss();
    await setupForm.form.trigger();
    setSelectedTabId(tabId);
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={
            isNew
              ? t('editor.saveNew')
              : t('editor.saveChanges', { count: changeCount })
          }
          onPress={submit}
        />
      }
    >
      {children}
      <TextCard
        setupForm={setupForm}
        fieldName="name"
        variant={
          setup.name.length > LONG_NAME_LENGTH ? 'bodyStrong' : 'numericSmall'
        }
        selectTextOnFocus={isNew}
      />
      <SegmentedControl
        label={t('editor.sections')}
        options={tabs.map(tab => ({
          value: tab.id,
          label: tab.label,
          icon: hasError(tab) ? ErrorIcon : undefined,
        }))}
        value={selectedTabId}
        onChange={selectTab}
      />
      {tabs
        // A tab with an error stays mounted, which keeps the mistyped text.
        .filter(tab => tab.id === selectedTabId || hasError(tab))
        .map(tab => (
          <View
            key={tab.id}
            style={tab.id === selectedTabId ? styles.tab : styles.hidden}
          >
            <TabContent
              setupForm={setupForm}
              tab={tab}
              initialFieldName={initialFieldName}
            />
          </View>
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tab: { gap: spacing.gap },
  hidden: { display: 'none' },
});
