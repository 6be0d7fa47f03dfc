import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';

export function AiLayout({ footer, children }) {
  return (
    <Screen header={<ScreenHeader title={t('ai.title')} />} footer={footer}>
      {children}
    </Screen>
  );
}
