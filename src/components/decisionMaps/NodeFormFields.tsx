import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { UploadProgress } from '@components/documents/Progress';
import PartSelect from '@components/parts/PartSelect';
import { MAP_LIMITS, type MapDraft } from '@models/decisionMaps/DecisionMap';
import { NEW_NODE, NODE_KINDS } from '@models/decisionMaps/MapOperations';
import { dotted } from '@models/history/EventWording';
import {
  Button,
  type Choice,
  Divider,
  Field,
  FormCard,
  FormChips,
  FormSelect,
  FormSwitch,
  FormText,
  glyphs,
  IconButton,
  layout,
} from '@ui';
import type { MapNodeForm } from '@viewmodels/decisionMaps/MapNodeFormViewModel';
import { getNodeKind, NODE_STYLES } from './mapStyles';
import NodeImage, { ImagePreview } from './NodeImage';

interface Props {
  draft: MapDraft;
  form: MapNodeForm;
}

const PREVIEW_LENGTH = 80;

export default function NodeFormFields({ draft, form }: Props): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const { control, kind } = form;
  return (
    <>
      <FormCard>
        <FormChips
          control={control}
          name="kind"
          label={t('node.kind')}
          options={NODE_KINDS.map(value => ({
            value,
            icon: NODE_STYLES[value].icon,
            label: t(`kind.${value}`),
          }))}
        />
        <FormText
          control={control}
          name="text"
          required
          multiline
          minLines={3}
          label={t('node.text')}
        />
        {kind === 'orderPart' && (
          <Controller
            control={control}
            name="partId"
            render={({ field, fieldState }) => (
              <PartSelect
                required
                label={t('node.part')}
                value={field.value}
                error={fieldState.error?.message}
                onChange={part => field.onChange(part.id)}
              />
            )}
          />
        )}
        <ImageField {...form} />
        {form.nodeId !== draft.startId && (
          <FormSwitch
            control={control}
            name="makeStart"
            label={t('node.makeStart')}
          />
        )}
      </FormCard>
      {kind === 'question' && <OptionFields draft={draft} form={form} />}
    </>
  );
}

function ImageField({ image, upload, removeImage }: MapNodeForm): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const preview = upload.file ? (
    <ImagePreview uri={upload.file.uri} />
  ) : (
    image && <NodeImage key={image.key} file={image} />
  );
  return (
    <Field label={t('node.image')} error={upload.pickError}>
      {preview}
      <UploadProgress {...upload} />
      <Button
        compact
        variant="outline"
        icon={preview ? glyphs.remove : glyphs.photo}
        label={t(preview ? 'node.removeImage' : 'node.addImage')}
        onPress={preview ? removeImage : upload.pick}
      />
    </Field>
  );
}

function OptionFields({ draft, form: { control } }: Props): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'options',
  });
  const targets: Choice[] = [
    { value: NEW_NODE, icon: glyphs.add, label: t('node.newTarget') },
    ...draft.nodes.map(node => ({
      ...NODE_STYLES[getNodeKind(node)],
      value: node.id,
      label: dotted(
        t('step', { number: node.id }),
        node.text.slice(0, PREVIEW_LENGTH),
      ),
    })),
  ];
  return (
    <FormCard
      icon="call-split"
      title={t('node.answers')}
      hint={t('node.answersHint')}
    >
      {fields.map(({ id }, index) => (
        <View key={id} style={layout.stack}>
          <FormText
            control={control}
            name={`options.${index}.label`}
            required
            label={t('node.answer', { number: index + 1 })}
            trailing={
              fields.length > 1 && (
                <IconButton
                  icon={glyphs.remove}
                  label={t('node.removeAnswer', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <FormSelect
            control={control}
            name={`options.${index}.nextId`}
            label={t('node.target', { number: index + 1 })}
            placeholder={t('node.deletedTarget')}
            options={targets}
          />
          <Divider />
        </View>
      ))}
      <Button
        compact
        variant="outline"
        icon={glyphs.add}
        label={t('node.addAnswer')}
        disabled={fields.length >= MAP_LIMITS.optionCount}
        onPress={() => append({ label: '', nextId: NEW_NODE })}
      />
    </FormCard>
  );
}
