import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import Factory from 'lucide-react-native/icons/factory';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';

export const KIND_ICONS = {
  all: RotateCcwClock,
  setup: SlidersHorizontal,
  feedback: Star,
  ride: MountainSnow,
  maintenance: Wrench,
};

const EVENT_ICONS = {
  activated: ArrowLeftRight,
  undone: Undo2,
  deleted: Trash2,
  wetCopySaved: CloudRain,
  trialApplied: FlaskConical,
  settled: Target,
  stopped: CircleStop,
};

const SOURCE_ICONS = {
  manual: Pencil,
  guide: Ruler,
  factory: Factory,
  ai: Sparkles,
  copied: Copy,
  explore: Compass,
};

export function getSetupEventIcon({ event, setupSource }) {
  return EVENT_ICONS[event] ?? SOURCE_ICONS[setupSource] ?? KIND_ICONS.setup;
}
