import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import { formatAddress } from '@models/contacts/Contact';
import { type MailDetails, mailOriginals } from '@models/mail/MailOriginal';
import {
  Button,
  Dialog,
  Divider,
  FactBoxes,
  glyphs,
  palette,
  space,
  Text,
} from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';

interface Props {
  /** The ticket or message that the mail became. */
  recordId: string;
  /** If omitted, the original is loaded when the dialog opens. */
  mail?: MailDetails;
}

export default function OriginalMailButton({
  recordId,
  mail,
}: Props): ReactElement {
  const { t } = useTranslation('mail');
  // An id and not a flag, because list rows are recycled.
  const [openedId, setOpenedId] = useState<string | null>(null);
  const isOpen = openedId === recordId;
  const { record, ...loadState } = useRecord(
    mailOriginals,
    isOpen && !mail ? recordId : null,
  );
  const original = mail ?? record;
  return (
    <>
      <Button
        variant="link"
        icon={glyphs.mail}
        label={t('original.show')}
        onPress={() => setOpenedId(recordId)}
        style={styles.button}
      />
      <Dialog
        visible={isOpen}
        title={t('original.title')}
        onClose={() => setOpenedId(null)}
      >
        {original ? (
          <OriginalMail {...original} />
        ) : (
          <AbsentRecord {...loadState} />
        )}
      </Dialog>
    </>
  );
}

function OriginalMail({
  from,
  recipients,
  subject,
  fullText,
}: MailDetails): ReactElement {
  const { t } = useTranslation('mail');
  const headers = [
    { label: t('original.from'), value: from ? formatAddress(from) : '' },
    {
      label: t('original.to'),
      value: recipients.map(formatAddress).join('\n'),
    },
    { label: t('original.subject'), value: subject },
  ];
  return (
    <>
      <FactBoxes
        plain
        facts={headers
          .filter(({ value }) => value)
          .map(header => ({ ...header, wide: true }))}
      />
      <Divider />
      <Text selectable color={palette.ink}>
        {fullText}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -space.xs },
});
