import Send from 'lucide-react-native/icons/send';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../data/AppProvider';
import { useUnits } from '../../data/hooks/records';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatSetupText } from './formatSetupText';

export function SendTextCard({ bike, setup }) {
  const { shareSheet } = useServices();
  const units = useUnits();

  const [sendText] = useAction(() =>
    shareSheet.shareText(formatSetupText({ bike, setup, units })),
  );

  return (
    <ListCard>
      <ListRow
        icon={Send}
        title={t('sharing.text.action')}
        subtitle={t('sharing.text.hint')}
        onPress={sendText}
      />
    </ListCard>
  );
}
