import type { DocumentAudience } from '@models/manuals/Document';
import { glyphs, type IconName } from '@ui';

export const AUDIENCE_ICONS: Record<DocumentAudience, IconName> = {
  everyone: 'account-group-outline',
  staff: glyphs.locked,
  customer: glyphs.company,
  machines: glyphs.serial,
};
