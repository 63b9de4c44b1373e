import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import { PART_ICON } from '@components/parts/partIcons';
import ListsFailed from '@components/plans/ListsFailed';
import type { Part } from '@models/parts/Part';
import {
  DetailFrame,
  FormCard,
  FormFrame,
  FormSelect,
  FormText,
  type FrameProps,
} from '@ui';
import {
  usePartForm,
  usePartFormPage,
} from '@viewmodels/parts/PartFormViewModel';

export default function PartFormScreen(): ReactElement {
  const { t } = useTranslation('parts');
  const { isNew, part, goBack } = usePartFormPage();
  const frame = {
    title: t(isNew ? 'add' : 'edit'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  if (!isNew && !part.record) {
    return (
      <DetailFrame {...frame}>
        <AbsentRecord {...part} />
      </DetailFrame>
    );
  }
  return <Form key={part.record?.id} {...frame} part={part.record} />;
}

function Form({
  part,
  ...frame
}: FrameProps & { part: Part | null }): ReactElement {
  const { t } = useTranslation(['parts', 'common']);
  const { control, ...form } = usePartForm(part);
  return (
    <FormFrame
      {...frame}
      submit={{
        label: t('common:save'),
        onPress: form.submit,
        busy: form.busy,
      }}
      error={form.error}
    >
      <FormCard icon={PART_ICON} title={t('part')}>
        <FormText
          required
          control={control}
          name="number"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('number')}
        />
        <FormText required control={control} name="name" label={t('name')} />
        <FormText
          control={control}
          name="price"
          inputMode="decimal"
          label={t('price')}
          hint={t('priceHint')}
        />
        <FormSelect
          searchable
          control={control}
          name="currency"
          label={t('currency')}
          options={form.currencies}
        />
        <ListsFailed retry={form.retryCurrencies} />
        {!part && (
          <FormText
            required
            selectTextOnFocus
            control={control}
            name="onHand"
            inputMode="numeric"
            label={t('stock')}
          />
        )}
      </FormCard>
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}
