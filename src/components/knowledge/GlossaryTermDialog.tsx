import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlossaryTerm } from '@models/manuals/ChatReview';
import { PromptDialog } from '@ui';
import { useGlossaryTermForm } from '@viewmodels/knowledge/GlossaryViewModel';

interface Props {
  /** Null for a new term. */
  term: GlossaryTerm | null;
  onSaved(): void;
  onClose(): void;
}

export default function GlossaryTermDialog({
  term,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['knowledge', 'common']);
  const { saveWords, busy, error } = useGlossaryTermForm(term?.id, onSaved);
  return (
    <PromptDialog
      visible
      title={t(term ? 'glossary.edit' : 'glossary.add')}
      label={t('glossary.words')}
      initialValue={term?.words.join(', ')}
      input={{
        hint: t('glossary.wordsHint'),
        placeholder: t('glossary.wordsPlaceholder'),
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      confirmLabel={t('common:save')}
      busy={busy}
      error={error}
      onConfirm={saveWords}
      onClose={onClose}
    />
  );
}
