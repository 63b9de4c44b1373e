import type { ImportKind } from '@models/imports/ImportOptions';
import { glyphs, type IconName } from '@ui';

export const IMPORT_ICON = 'table-arrow-down';
export const LABELS_ICON = 'qrcode';

export const IMPORT_KIND_ICONS: Record<ImportKind, IconName> = {
  machines: glyphs.machine,
  parts: 'nut',
};
