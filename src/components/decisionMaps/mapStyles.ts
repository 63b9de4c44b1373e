import {
  isBlankNode,
  type MapNode,
  type MapState,
} from '@models/decisionMaps/DecisionMap';
import type { NodeKind } from '@models/decisionMaps/MapOperations';
import { glyphs, type IconName, type Tone } from '@ui';

interface IconStyle {
  icon: IconName;
  tone: Tone;
}

export const MAP_ICON: IconName = 'sitemap-outline';

export const NODE_STYLES: Record<NodeKind | 'blank', IconStyle> = {
  question: { icon: 'help-circle-outline', tone: 'info' },
  fix: { icon: 'wrench-outline', tone: 'success' },
  orderPart: { icon: 'cart-outline', tone: 'warning' },
  openTicket: { icon: glyphs.ticket, tone: 'warning' },
  blank: { icon: glyphs.edit, tone: 'neutral' },
};

export const MAP_STATE_STYLES: Record<MapState, IconStyle> = {
  draft: { icon: glyphs.edit, tone: 'neutral' },
  edited: { icon: glyphs.edit, tone: 'warning' },
  published: { icon: glyphs.success, tone: 'success' },
  withdrawn: { icon: 'eye-off-outline', tone: 'neutral' },
};

export const getNodeKind = (node: MapNode): NodeKind | 'blank' =>
  node.outcome ?? (isBlankNode(node) ? 'blank' : 'question');
