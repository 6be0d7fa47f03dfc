import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Sun from 'lucide-react-native/icons/sun';

import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { useSelectedCondition } from './ConditionProvider';

const LABEL = t('wet.toggle');
const OPTIONS = [
  { value: 'dry', label: t('wet.conditions.dry'), icon: Sun },
  {
    value: 'wet',
    label: t('wet.conditions.wet'),
    icon: CloudRain,
    fillColor: 'wet',
  },
];

export function ConditionToggle() {
  const [condition, setCondition] = useSelectedCondition();

  return (
    <SegmentedControl
      label={LABEL}
      options={OPTIONS}
      value={condition}
      onChange={setCondition}
    />
  );
}
