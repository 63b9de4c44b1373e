import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  NO_HEADER,
  REQUIRED_FIELDS,
} from '@models/imports/ImportOptions';
import type { ImportPreview } from '@models/imports/ImportPreview';
import { IMPORT_STRINGS } from '@models/imports/ImportStrings';
import { FormCard, SelectField } from '@ui';
import type { ImportOptionsEditor } from '@viewmodels/imports/ImportOptionsViewModel';

interface Props {
  kind: ImportKind;
  preview: ImportPreview;
  editor: ImportOptionsEditor;
}

const UNMAPPED = 'unmapped';

export default function ColumnsCard(props: Props): ReactElement {
  const { t } = useTranslation('imports');
  const { kind, preview, editor } = props;
  return (
    <FormCard
      icon="table-column"
      title={t('columns.title')}
      hint={t('columns.hint')}
    >
      {preview.sheetNames.length > 1 && (
        <SelectField
          label={t('columns.sheet')}
          value={String(editor.options.sheetIndex)}
          onChange={value => editor.selectSheet(Number(value))}
          options={preview.sheetNames.map((label, index) => ({
            value: String(index),
            label,
          }))}
        />
      )}
      <SelectField
        label={t('columns.header')}
        searchable={false}
        value={String(editor.options.headerLine)}
        onChange={value => editor.selectHeaderLine(Number(value))}
        options={[
          { value: String(NO_HEADER), label: t('columns.noHeader') },
          ...preview.leadingRows.map(({ line, text }) => ({
            value: String(line),
            label: t('line', { line }),
            detail: text,
          })),
        ]}
      />
      {IMPORT_FIELDS[kind].map(field => (
        <ColumnSelect key={field} {...props} field={field} />
      ))}
    </FormCard>
  );
}

function ColumnSelect({
  kind,
  field,
  preview,
  editor,
}: Props & { field: ImportField }): ReactElement {
  const { t, i18n } = useTranslation('imports');
  const isRequired = REQUIRED_FIELDS[kind].includes(field);
  const columnIndex = editor.options.columns?.[field] ?? null;
  const sample =
    columnIndex === null ? '' : preview.columns[columnIndex]?.sample;
  const columnChoices = preview.columns.map((column, index) => ({
    value: String(index),
    label: column.name || t('columns.unnamed', { number: index + 1 }),
    detail: column.sample,
  }));
  return (
    <SelectField
      required={isRequired}
      label={IMPORT_STRINGS[supportedLanguage(i18n.language)].fields[field]}
      hint={sample && t('columns.sample', { sample })}
      error={isRequired && columnIndex === null ? t('columns.required') : null}
      value={String(columnIndex ?? UNMAPPED)}
      onChange={value =>
        editor.selectColumn(field, value === UNMAPPED ? null : Number(value))
      }
      options={
        isRequired
          ? columnChoices
          : [
              { value: UNMAPPED, label: t('columns.unmapped') },
              ...columnChoices,
            ]
      }
    />
  );
}
