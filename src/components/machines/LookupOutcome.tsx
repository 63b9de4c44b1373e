import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, glyphs, Notice } from '@ui';
import type { Scanner } from '@viewmodels/machines/ScannerViewModel';

interface Props {
  scanner: Scanner;
  canScan: boolean;
}

/** Says why a serial opened no machine, and what to do next. */
export default function LookupOutcome({
  scanner: { lookup, register, scanAgain },
  canScan,
}: Props): ReactElement | null {
  const { t } = useTranslation(['machines', 'labels', 'common']);
  const { phase, retry } = lookup;
  // A label's link holds no serial.
  const serial = lookup.serial || t('labels:lookup.code');
  const again = canScan
    ? { label: t('scanner.scanAgain'), onPress: scanAgain }
    : undefined;

  switch (phase) {
    case 'idle':
      return null;
    case 'loading':
    case 'found':
      return (
        <Notice
          icon={glyphs.search}
          message={t('lookup.loading', { serial })}
        />
      );
    case 'notASerial':
    case 'unknownLabel':
      return (
        <Notice
          tone="warning"
          message={t(
            phase === 'unknownLabel'
              ? 'labels:lookup.unknown'
              : 'lookup.notASerial',
          )}
          action={again}
        />
      );
    case 'offline':
      return (
        <Notice
          tone="warning"
          icon={glyphs.offline}
          title={t('lookup.offlineTitle', { serial })}
          message={t('lookup.offline')}
          action={again}
        />
      );
    case 'error':
      return (
        <Notice
          tone="danger"
          message={t('lookup.error', { serial })}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      );
    case 'unknown':
      return (
        <>
          <Notice
            tone="warning"
            title={t('lookup.unknownTitle', { serial })}
            message={t(register ? 'lookup.unknown' : 'lookup.unknownAskAdmin')}
            action={again}
          />
          {register && (
            <Button
              icon={glyphs.add}
              label={t('register')}
              onPress={register}
            />
          )}
        </>
      );
  }
}
