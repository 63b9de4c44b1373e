import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { supportedLanguage } from '@models/common/Language';
import { describeRejection, type Rejection } from '@models/imports/Rejection';
import { glyphs, LogCard } from '@ui';

export default function RejectionCard({
  rejection,
}: {
  rejection: Rejection;
}): ReactElement {
  const { t, i18n } = useTranslation('imports');
  return (
    <LogCard
      testID="rejected-line"
      pill={{
        tone: 'warning',
        icon: glyphs.warning,
        label: t('line', { line: rejection.line }),
      }}
      body={describeRejection(rejection, supportedLanguage(i18n.language))}
    />
  );
}
