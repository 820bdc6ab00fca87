import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import Divide from 'lucide-react-native/icons/divide';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Ruler from 'lucide-react-native/icons/ruler';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Tag from 'lucide-react-native/icons/tag';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ToolId } from '../../domain/history/HistoryEntry';
import type { IconSource } from '../../ui/Icon';
import type { Hue } from '../../ui/theme/colors';

/** The `IconTile` props of each tool. */
export const TOOL_APPEARANCES: Record<ToolId, { hue: Hue; content: IconSource | string }> = {
  words: { hue: 'blue', content: SpellCheck },
  calc: { hue: 'blue', content: Calculator },
  price: { hue: 'green', content: Tag },
  finance: { hue: 'green', content: Landmark },
  unit: { hue: 'orange', content: Ruler },
  eng: { hue: 'orange', content: Wrench },
  percent: { hue: 'purple', content: Percent },
  fraction: { hue: 'purple', content: Divide },
  date: { hue: 'blue', content: Clock },
  roman: { hue: 'blue', content: 'XIV' },
};
