import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManualDocument } from '@models/manuals/Document';
import { glyphs, Pill } from '@ui';

const LOOKS = {
  pending: { tone: 'info', icon: glyphs.time },
  indexed: { tone: 'success', icon: glyphs.success },
  failed: { tone: 'danger', icon: glyphs.error },
} as const;

export default function IndexPill({
  document: { indexState, published },
}: {
  document: ManualDocument;
}): ReactElement {
  const { t } = useTranslation('documents');
  const label =
    published && indexState !== 'indexed'
      ? t(`replacementState.${indexState}`)
      : t(`state.${indexState}`);
  return <Pill {...LOOKS[indexState]} label={label} />;
}
