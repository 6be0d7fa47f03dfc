import { t } from '../../i18n';
import { SuspensionTab } from './SuspensionTab';
import { TextCard } from './TextCard';
import { TiresTab } from './TiresTab';

export function TabContent({ setupForm, tab, initialFieldName }) {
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
