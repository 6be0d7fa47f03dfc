import Activity from 'lucide-react-native/icons/activity';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Bike from 'lucide-react-native/icons/bike';
import BookA from 'lucide-react-native/icons/book-a';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Factory from 'lucide-react-native/icons/factory';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import { TASK_ICONS } from '../../components/maintenance/taskIcons';

export const KIND_ICONS = {
  tip: Lightbulb,
  glossary: BookA,
  manual: Wrench,
  problem: LifeBuoy,
};

const ICONS_BY_ARTICLE_ID = {
  ...TASK_ICONS,
  'balance-front-and-rear': Scale,
  'check-before-you-ride': ListChecks,
  'choose-tire-pressure': Gauge,
  'counting-clicks': RotateCw,
  'read-a-factory-chart': Factory,
  'ride-in-the-cold': Snowflake,
  'ride-in-the-wet': CloudRain,
  'set-up-a-coil': Activity,
  'set-up-a-hardtail': Bike,
  'set-up-an-emtb': Zap,
  'set-your-compression': ArrowDownToLine,
  'set-your-rebound': ArrowUpFromLine,
  'set-your-sag': Ruler,
  'tune-by-bracketing': SlidersHorizontal,
  'tune-with-spacers': Layers,
};

export function getArticleIcon({ id, kind }) {
  return ICONS_BY_ARTICLE_ID[id] ?? KIND_ICONS[kind];
}
