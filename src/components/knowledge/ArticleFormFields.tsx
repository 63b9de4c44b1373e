import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AUDIENCE_ICONS } from '@components/documents/audienceIcons';
import ModelMultiSelect from '@components/machines/ModelMultiSelect';
import { ARTICLE_AUDIENCES } from '@models/knowledge/Article';
import type { ArticleFormValues } from '@models/knowledge/KnowledgeOperations';
import { Button, Dialog, FormCard, FormChips, FormText, Notice } from '@ui';
import ArticleBody from './ArticleBody';

interface Props {
  control: Control<ArticleFormValues>;
  isPublished: boolean;
}

export default function ArticleFormFields({
  control,
  isPublished,
}: Props): ReactElement {
  const { t } = useTranslation(['knowledge', 'documents']);
  const models = useController({ control, name: 'modelIds' });
  const audience = useWatch({ control, name: 'audience' });
  return (
    <>
      <FormCard>
        <FormText
          required
          control={control}
          name="title"
          label={t('editor.title')}
          placeholder={t('editor.titlePlaceholder')}
        />
        <FormText
          multiline
          minLines={8}
          control={control}
          name="body"
          label={t('editor.body')}
          hint={t('editor.bodyHint')}
        />
        <PreviewButton control={control} />
      </FormCard>
      <FormCard>
        <ModelMultiSelect
          value={models.field.value}
          onChange={models.field.onChange}
          error={models.fieldState.error?.message}
        />
        <FormChips
          control={control}
          name="audience"
          label={t('documents:audience.label')}
          hint={t(`documents:audienceHint.${audience}`)}
          options={ARTICLE_AUDIENCES.map(value => ({
            value,
            label: t(`documents:audience.${value}`),
            icon: AUDIENCE_ICONS[value],
          }))}
        />
        {isPublished && <Notice message={t('editor.restriction')} />}
      </FormCard>
    </>
  );
}

function PreviewButton({ control }: Pick<Props, 'control'>): ReactElement {
  const { t } = useTranslation('knowledge');
  const body = useWatch({ control, name: 'body' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="quiet"
        icon="eye-outline"
        label={t('editor.preview')}
        disabled={body.trim() === ''}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('editor.preview')}
        onClose={() => setIsOpen(false)}
      >
        <ArticleBody body={body} />
      </Dialog>
    </>
  );
}
