import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { UploadProgress } from '@components/documents/Progress';
import { refusalText } from '@i18n/messages';
import { CONVERSION_STAGES } from '@models/catalogues/CadConversion';
import type { CatalogueView } from '@models/catalogues/Catalogue';
import { CATALOGUE_LIMITS } from '@models/catalogues/CatalogueLimits';
import { Button, Card, glyphs, layout, Notice, ProgressBar, Text } from '@ui';
import type {
  CatalogueSource,
  SourceUpload,
} from '@viewmodels/catalogues/CatalogueSourceViewModel';
import { CATALOGUE_ICONS } from './catalogueStyles';

interface Props {
  view: CatalogueView | null;
  source: CatalogueSource;
}

/** Uploads a CAD file or a picture, and shows the conversion. */
export default function SourceCard({ view, source }: Props): ReactElement {
  const { t } = useTranslation('catalogues');
  const kind = view?.kind;
  return (
    <Card>
      <Text variant="cardTitle">
        {t(kind ? `view.${kind}` : 'source.title')}
      </Text>
      <UploadStatus {...source.cad} />
      <UploadStatus {...source.picture} />
      <ConversionStatus {...source} />
      {!source.isBusy && (
        <>
          <Text variant="caption">
            {t(`source.hint.${kind ?? 'none'}`, {
              megabytes: CATALOGUE_LIMITS.fileMegabytes,
            })}
          </Text>
          <View style={layout.wrap}>
            {kind !== 'picture' && (
              <Button
                compact
                variant={kind ? 'outline' : 'primary'}
                icon={CATALOGUE_ICONS.catalogue}
                label={t(kind ? 'source.replaceCad' : 'source.addCad')}
                onPress={source.cad.pickAndSend}
                style={styles.button}
              />
            )}
            {kind !== 'mesh' && (
              <Button
                compact
                variant="outline"
                icon={glyphs.photo}
                label={t(kind ? 'source.replacePicture' : 'source.addPicture')}
                onPress={source.picture.pickAndSend}
                style={styles.button}
              />
            )}
          </View>
        </>
      )}
    </Card>
  );
}

function UploadStatus({
  upload,
  error,
  send,
  cancel,
}: SourceUpload): ReactElement {
  const { t } = useTranslation();
  const retryAction = upload.file
    ? { label: t('retry'), onPress: send }
    : undefined;
  return (
    <>
      <UploadProgress {...upload} />
      {!!error && <Notice tone="danger" message={error} action={retryAction} />}
      {upload.file && (
        <Button compact variant="quiet" label={t('cancel')} onPress={cancel} />
      )}
    </>
  );
}

function ConversionStatus({
  conversion,
  cancellation,
  cad,
}: CatalogueSource): ReactElement | null {
  const { t, i18n } = useTranslation(['catalogues', 'common']);
  if (!conversion || cad.upload.file || cad.error) {
    return null;
  }
  const { state, failure, file } = conversion;
  const stageIndex = CONVERSION_STAGES.findIndex(each => each === state);
  const stage = CONVERSION_STAGES[stageIndex];
  const cancelAction = { busy: cancellation.busy, onPress: cancellation.run };
  return (
    <>
      {failure ? (
        <Notice
          tone="danger"
          title={t('source.failed', { name: file.name })}
          message={`${refusalText(i18n, failure)} ${t('source.unchanged')}`}
          action={{ ...cancelAction, label: t('common:close') }}
        />
      ) : (
        <Text variant="label">{file.name}</Text>
      )}
      {stage && (
        <>
          <ProgressBar
            label={t('source.converting')}
            value={(stageIndex + 0.5) / CONVERSION_STAGES.length}
          />
          <Text variant="caption" aria-live="polite">
            {t(`source.stage.${stage}`)}
          </Text>
          <Button
            compact
            variant="quiet"
            label={t('common:cancel')}
            {...cancelAction}
          />
        </>
      )}
      {!!cancellation.error && (
        <Notice tone="danger" message={cancellation.error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
