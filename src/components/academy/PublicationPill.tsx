import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { glyphs, Pill } from '@ui';

export default function PublicationPill({
  published,
}: {
  published: boolean;
}): ReactElement {
  const { t } = useTranslation('academy');
  return published ? (
    <Pill tone="success" icon={glyphs.success} label={t('editor.published')} />
  ) : (
    <Pill icon={glyphs.edit} label={t('editor.draft')} />
  );
}
