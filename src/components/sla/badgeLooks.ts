import type { BadgeState } from '@models/sla/SlaBadge';
import { glyphs, type IconName, type Tone } from '@ui';

export const BADGE_LOOKS: Record<BadgeState, { tone: Tone; icon: IconName }> = {
  green: { tone: 'success', icon: glyphs.time },
  amber: { tone: 'warning', icon: glyphs.warning },
  red: { tone: 'danger', icon: 'alarm-light-outline' },
  paused: { tone: 'neutral', icon: 'pause-circle-outline' },
  met: { tone: 'success', icon: glyphs.success },
  missed: { tone: 'danger', icon: 'close-circle-outline' },
};
