import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Sun from 'lucide-react-native/icons/sun';

import { t } from '../../i18n';
import { Badge } from '../Badge';

const BADGE_PROPS = {
  dry: { icon: Sun, tone: 'neutral' },
  wet: { icon: CloudRain, tone: 'wet' },
};

export function ConditionBadge({ condition }) {
  return (
    <Badge
      label={t(`wet.conditions.${condition}`)}
      {...BADGE_PROPS[condition]}
    />
  );
}
