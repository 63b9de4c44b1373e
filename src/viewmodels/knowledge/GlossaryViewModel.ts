import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validationText } from '@i18n/messages';
import { glossaryInOrder, type GlossaryTerm } from '@models/manuals/ChatReview';
import {
  deleteGlossaryTerm,
  glossaryFieldsSchema,
  saveGlossaryTerm,
} from '@models/manuals/ChatReviewOperations';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface Glossary {
  list: LiveList<GlossaryTerm>;
  /** Null while the editor is closed. Its `term` is null for a new term. */
  editor: { term: GlossaryTerm | null } | null;
  openEditor(term: GlossaryTerm | null): void;
  closeEditor(): void;
  deletion: Confirmation<{ termId: string }>;
  /** The first word of the term whose deletion awaits confirmation. */
  wordToDelete: string;
  goBack(): void;
}

export function useGlossary(): Glossary {
  const list = useList(glossaryInOrder({ orgId: useMember().orgId }));
  const [editor, setEditor] = useState<Glossary['editor']>(null);
  const deletion = useConfirmation(deleteGlossaryTerm);
  const termToDelete = list.items.find(
    ({ id }) => id === deletion.pending?.termId,
  );
  return {
    list,
    editor,
    openEditor: term => setEditor({ term }),
    closeEditor: () => setEditor(null),
    deletion,
    wordToDelete: termToDelete?.words[0] ?? '',
    goBack: useNavigator().goBack,
  };
}

interface GlossaryTermForm {
  /** `text` is a comma-separated list of words. */
  saveWords(text: string): void;
  busy: boolean;
  error: string | undefined;
}

const splitWords = (text: string): string[] =>
  text
    .split(/[,;，、]/)
    .map(word => word.trim())
    .filter(Boolean);

export function useGlossaryTermForm(
  termId: string | undefined,
  onSaved: () => void,
): GlossaryTermForm {
  const { i18n } = useTranslation();
  const { run, busy, error } = useOperation(saveGlossaryTerm);
  const [validationError, setValidationError] = useState<string>();
  return {
    async saveWords(text) {
      const fields = { words: splitWords(text) };
      const issue = glossaryFieldsSchema.safeParse(fields).error?.issues[0];
      setValidationError(issue && validationText(i18n, issue));
      if (!issue && (await run({ ...fields, termId })).ok) {
        onSaved();
      }
    },
    busy,
    error: validationError ?? error,
  };
}
