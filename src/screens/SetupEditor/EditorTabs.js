import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { SuspensionTab } from './SuspensionTab';
import { TextCard } from './TextCard';
import { TiresTab } from './TiresTab';

function TabContent({ setupForm, tab, initialFieldName }) {
  switch (tab.id) {
    case 'tires':
      return <TiresTab setupForm={setupForm} fieldNames={tab.fieldNames} />;
    case 'notes':
      return (
        <TextCard
          multiline
          setupForm={setupForm}
          fieldName="notes"
          placeholder={t('editor.notesPlaceholder')}
          returnKeyType="default"
        />
      );
    default:
      return (
        <SuspensionTab
          setupForm={setupForm}
          position={tab.id}
          fieldNames={tab.fieldNames}
          initialFieldName={initialFieldName}
        />
      );
  }
}

function ErrorIcon({ size }) {
  return <CircleAlert size={size} color={useTheme().colors.danger} />;
}

export function EditorTabs({
  setupForm,
  tabs,
  selectedTabId,
  initialFieldName,
  onSelect,
}) {
  const hasError = tab => tab.fieldNames.some(name => setupForm.errors[name]);

  async function selectTab(tabId) {
    Keyboard.dismiss();
    await setupForm.form.trigger();
    onSelect(tabId);
  }

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  tab: { gap: spacing.gap },
  hidden: { display: 'none' },
});
