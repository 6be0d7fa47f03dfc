import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bolt from 'lucide-react-native/icons/bolt';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Cog from 'lucide-react-native/icons/cog';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import Link from 'lucide-react-native/icons/link';
import Syringe from 'lucide-react-native/icons/syringe';
import Wrench from 'lucide-react-native/icons/wrench';

/** The icon of each known task type. */
export const TASK_ICONS = {
  'fork-lower-legs': Droplet,
  'fork-full-service': Wrench,
  'shock-air-can': Gauge,
  'shock-full-service': Wrench,
  'chain-wear': Link,
  'brake-pads': Disc3,
  'brake-bleed': Syringe,
  'tire-sealant': Droplets,
  'bolt-check': Bolt,
  'pivot-bearings': CircleDotDashed,
  'motor-and-battery': BatteryCharging,
  'drivetrain-clean': Cog,
  'dropper-post': ArrowDownUp,
};
