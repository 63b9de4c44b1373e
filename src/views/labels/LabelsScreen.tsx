import type { ReactElement } from 'react';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { IMPORT_ICON, LABELS_ICON } from '@components/imports/importIcons';
import CustomerSelect from '@components/machines/CustomerSelect';
import type { SelectOneProps } from '@components/machines/DirectorySelect';
import MachineSelect from '@components/machines/MachineSelect';
import ModelSelect from '@components/machines/ModelSelect';
import { useFormats } from '@i18n/formats';
import {
  type LabelSelection,
  MAX_LABEL_SHEETS,
} from '@models/labels/LabelOperations';
import {
  countLabelsPerSheet,
  LABEL_STOCK_CODES,
  LABEL_STOCKS,
} from '@models/labels/LabelStock';
import { FormCard, FormFrame, glyphs, Notice, SelectField } from '@ui';
import {
  type LabelsForm,
  useLabelsForm,
} from '@viewmodels/labels/LabelsViewModel';

export default function LabelsScreen(): ReactElement {
  const { t } = useTranslation('labels');
  const formats = useFormats();
  const form = useLabelsForm();
  const { result } = form;
  return (
    <FormFrame
      title={t('title')}
      onBack={form.goBack}
      banner={<ConnectionBanner />}
      context={
        form.selection.importId
          ? [{ icon: IMPORT_ICON, label: t('fromImport') }]
          : []
      }
      submit={{
        icon: 'printer-outline',
        label: t(result?.nextSerial ? 'createNext' : 'create'),
        onPress: form.createPdf,
        busy: form.busy,
      }}
      error={form.error}
    >
      <SelectionCard form={form} />
      <StockCard form={form} />
      {result && (
        <Notice
          tone="success"
          title={t('created', {
            count: result.labelCount,
            labels: formats.number(result.labelCount),
          })}
          message={
            result.nextSerial
              ? t('continues', { serial: result.nextSerial })
              : t('printHint')
          }
        />
      )}
    </FormFrame>
  );
}

function SelectionCard({
  form: { selection, changeSelection, busy },
}: {
  form: LabelsForm;
}): ReactElement {
  const { t } = useTranslation('labels');
  const bindFilter = (filter: keyof LabelSelection): SelectOneProps => ({
    value: selection[filter],
    disabled: busy,
    onChange: id => changeSelection({ [filter]: id }),
    onClear: () => changeSelection({ [filter]: undefined }),
  });
  return (
    <FormCard
      icon={glyphs.machine}
      title={t('selection.title')}
      hint={t('selection.hint', { sheets: MAX_LABEL_SHEETS })}
    >
      {!selection.importId && (
        <MachineSelect
          {...bindFilter('machineId')}
          placeholder={t('selection.allMachines')}
        />
      )}
      {!selection.machineId && (
        <>
          <ModelSelect
            existingOnly
            {...bindFilter('modelId')}
            placeholder={t('selection.allModels')}
          />
          <CustomerSelect
            existingOnly
            {...bindFilter('customerId')}
            placeholder={t('selection.allCustomers')}
          />
        </>
      )}
    </FormCard>
  );
}

function StockCard({ form }: { form: LabelsForm }): ReactElement {
  const { t } = useTranslation('labels');
  const formats = useFormats();
  const formatLength = (millimetres: number): string =>
    formats.number(millimetres, { maximumFractionDigits: 1 });
  const stockChoices = LABEL_STOCK_CODES.map(code => {
    const stock = LABEL_STOCKS[code];
    return {
      value: code,
      label: `${stock.paper} · ${formatLength(stock.width)} × ${formatLength(
        stock.height,
      )} mm`,
      detail: t('stock.detail', { code, labels: countLabelsPerSheet(stock) }),
    };
  });
  const selectedStock = LABEL_STOCKS[form.stockCode];
  const { columnCount } = selectedStock;
  return (
    <FormCard icon={LABELS_ICON} title={t('stock.title')}>
      <SelectField
        label={t('stock.format')}
        hint={
          stockChoices.find(({ value }) => value === form.stockCode)?.detail
        }
        disabled={form.busy}
        value={form.stockCode}
        onChange={form.selectStock}
        options={stockChoices}
      />
      <SelectField
        label={t('stock.firstLabel')}
        hint={t('stock.firstLabelHint')}
        searchable={false}
        disabled={form.busy}
        value={String(form.skipCount)}
        onChange={value => form.setSkipCount(Number(value))}
        options={range(countLabelsPerSheet(selectedStock)).map(index => ({
          value: String(index),
          label: t('stock.position', {
            row: Math.floor(index / columnCount) + 1,
            column: (index % columnCount) + 1,
          }),
        }))}
      />
    </FormCard>
  );
}
