import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import { describeFailure } from '@models/history/FailureMessages';
import type { Checkpoint } from '@models/history/HistoryExport';
import {
  corners,
  glyphs,
  Icon,
  type IconName,
  layout,
  Notice,
  palette,
  space,
  Text,
} from '@ui';
import type { VerifyReport } from '@viewmodels/history/VerifyViewModel';

export default function VerifyResult({
  verification,
  seenSeq,
  enteredHash,
}: VerifyReport): ReactElement {
  const { t, i18n } = useTranslation('history');
  if (!verification.valid) {
    const { missingHash } = verification;
    const contradictsDevice = !!missingHash && missingHash !== enteredHash;
    const message = contradictsDevice
      ? t('verify.differsFromDevice')
      : describeFailure(verification, supportedLanguage(i18n.language));
    return (
      <>
        <Notice tone="danger" message={message} />
        <Text>{t('verify.failureAdvice')}</Text>
      </>
    );
  }
  const { head, withheldCount, redactedCount, seqByKnownHash } = verification;
  const message = enteredHash
    ? t('verify.matchesHash', { seq: seqByKnownHash[enteredHash] })
    : t('verify.checked', { count: head.seq });
  return (
    <>
      <Notice tone="success" message={message} />
      {seenSeq !== null && (
        <Finding
          icon="cellphone-check"
          text={t('verify.matchesDevice', { seq: seenSeq })}
        />
      )}
      {withheldCount > 0 && (
        <Finding
          icon={glyphs.locked}
          text={t('verify.withheld', { count: withheldCount })}
        />
      )}
      {redactedCount > 0 && (
        <Finding
          icon="eraser"
          text={t('verify.redacted', { count: redactedCount })}
        />
      )}
      <HeadHash {...head} />
    </>
  );
}

function Finding({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={20} />
      <Text variant="caption" color={palette.body} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

function HeadHash({ seq, hash }: Checkpoint): ReactElement {
  const { t } = useTranslation('history');
  return (
    <View style={styles.hash}>
      <Text variant="meta" color={palette.mutedOnFill}>
        {t('verify.headHash', { seq })}
      </Text>
      <Text selectable variant="caption" color={palette.ink}>
        {hash.match(/.{8}/g)?.join(' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hash: {
    gap: space.xxs,
    padding: space.md,
    borderRadius: corners.inset,
    backgroundColor: palette.fill,
  },
});
