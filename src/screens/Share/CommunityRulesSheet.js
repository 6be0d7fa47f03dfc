import Camera from 'lucide-react-native/icons/camera';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Button } from '../../components/Button';
import { DividedList } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { TextButton } from '../../components/TextButton';
import { t } from '../../i18n';

const RULE_ICONS = {
  respect: HeartHandshake,
  photos: Camera,
  safety: ShieldCheck,
};

export function CommunityRulesSheet({ onAccept, onOpenTerms, onClose }) {
  return (
    <Sheet
      title={t('sharing.rules.title')}
      subtitle={t('sharing.rules.subtitle')}
      onClose={onClose}
    >
      <DividedList>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <ListRow
            key={rule}
            icon={icon}
            title={t(`sharing.rules.${rule}.title`)}
            subtitle={t(`sharing.rules.${rule}.message`)}
          />
        ))}
      </DividedList>
      <Button label={t('sharing.rules.accept')} onPress={onAccept} />
      <TextButton label={t('sharing.rules.terms')} onPress={onOpenTerms} />
    </Sheet>
  );
}
