import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import type { DateRange } from '@models/history/DateRange';
import { describeFailure } from '@models/history/FailureMessages';
import type { ExportFileType } from '@models/history/HistoryOperations';
import {
  type Choice,
  ChoiceRow,
  Dialog,
  glyphs,
  layout,
  Notice,
  SwitchRow,
} from '@ui';
import { useHistoryExport } from '@viewmodels/history/ExportViewModel';

interface Props {
  machineId: string;
  /** Limits the entries that the PDF prints. */
  range: DateRange;
  onClose(): void;
}

export default function ExportDialog({
  machineId,
  range,
  onClose,
}: Props): ReactElement {
  const { t, i18n } = useTranslation(['history', 'common']);
  const [fileType, setFileType] = useState<ExportFileType>('pdf');
  const [includeInternal, setIncludeInternal] = useState(false);
  const { canIncludeInternal, result, busy, error, exportFile } =
    useHistoryExport(machineId, range);
  const options: Choice<ExportFileType>[] = [
    {
      value: 'pdf',
      icon: glyphs.document,
      label: t('export.pdf'),
      detail: t(
        range.from || range.to ? 'export.pdfRangeHint' : 'export.pdfHint',
      ),
    },
    {
      value: 'json',
      icon: 'code-json',
      label: t('export.json'),
      detail: t('export.jsonHint'),
    },
  ];
  const resultNotice =
    result &&
    (result.verification.valid ? (
      <Notice
        tone="success"
        message={t('export.done', { name: result.file.name })}
      />
    ) : (
      <Notice
        tone="danger"
        title={t('export.doneButFailed')}
        message={describeFailure(
          result.verification,
          supportedLanguage(i18n.language),
        )}
      />
    ));
  return (
    <Dialog
      visible
      title={t('export.title')}
      error={error}
      footer={resultNotice}
      cancelLabel={t('common:close')}
      action={{
        label: t('export.action'),
        busy,
        onPress: () => exportFile({ fileType, includeInternal }),
      }}
      onClose={onClose}
    >
      <View
        role="radiogroup"
        aria-label={t('export.title')}
        style={layout.stack}
      >
        {options.map(option => (
          <ChoiceRow
            key={option.value}
            {...option}
            role="radio"
            disabled={busy}
            selected={option.value === fileType}
            onPress={() => setFileType(option.value)}
          />
        ))}
      </View>
      {canIncludeInternal && (
        <SwitchRow
          label={t('export.includeInternal')}
          hint={t('export.includeInternalHint')}
          value={includeInternal}
          onChange={setIncludeInternal}
        />
      )}
    </Dialog>
  );
}
