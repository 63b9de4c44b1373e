import type { DraftState, ItemState } from '@models/catalogues/Catalogue';
import { glyphs, type IconName, type PillProps } from '@ui';

type PillStyle = Pick<PillProps, 'icon' | 'tone'>;

export const CATALOGUE_ICONS = {
  catalogue: 'cube-outline',
  assembly: 'file-tree-outline',
  hidden: 'eye-off-outline',
  preview: 'eye-outline',
} as const satisfies Record<string, IconName>;

export const DRAFT_STATE_STYLES: Record<DraftState, PillStyle> = {
  draft: { icon: glyphs.edit, tone: 'neutral' },
  edited: { icon: glyphs.edit, tone: 'warning' },
  published: { icon: glyphs.success, tone: 'success' },
};

export const ITEM_STATE_STYLES: Record<ItemState, PillStyle> = {
  matched: { icon: glyphs.success, tone: 'success' },
  suggested: { icon: 'lightbulb-on-outline', tone: 'info' },
  unmatched: { icon: glyphs.warning, tone: 'warning' },
  hidden: { icon: CATALOGUE_ICONS.hidden, tone: 'neutral' },
};
