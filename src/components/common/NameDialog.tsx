import type { ReactElement, ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dialog, FormText } from '@ui';
import type { DialogForm } from '@viewmodels/common/DialogFormViewModel';

interface Props<Values extends { name: string }> {
  editor: DialogForm<Values>;
  title: string;
  label: string;
  hint?: string;
  /** Further fields. */
  children?: ReactNode;
}

export default function NameDialog<Values extends { name: string }>({
  editor,
  title,
  children,
  ...field
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={editor.isOpen}
      title={title}
      error={editor.error}
      action={{ label: t('save'), busy: editor.busy, onPress: editor.save }}
      onClose={editor.close}
    >
      <FormText
        {...field}
        autoFocus
        control={editor.control}
        name={'name' as FieldPath<Values>}
        autoCapitalize="words"
        onSubmitEditing={editor.save}
      />
      {children}
    </Dialog>
  );
}
