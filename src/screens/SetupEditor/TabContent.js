import { ListCard } from '../../components/List';
import { t } from '../../i18n';
import { renderSettingRows } from './SettingRow';
import { SuspensionTab } from './SuspensionTab';
import { TextCard } from './TextCard';

export function TabContent({ setupForm, tab, initialFieldName }) {
  switch (tab.id) {
    case 'tires':
      return (
        <ListCard>{renderSettingRows(setupForm, tab.fieldNames)}</ListCard>
      );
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
