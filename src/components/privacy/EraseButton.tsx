import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@ui';
import { useErasureOpener } from '@viewmodels/privacy/ErasureViewModel';
import { ERASURE_ICON } from './privacyIcons';

interface Props {
  personId: string;
  onOpen?(): void;
}

/** Opens the erasure screen. Renders nothing for a member who may not erase. */
export default function EraseButton({
  personId,
  onOpen,
}: Props): ReactElement | null {
  const { t } = useTranslation('privacy');
  const openErasure = useErasureOpener();
  return (
    openErasure && (
      <Button
        variant="link"
        icon={ERASURE_ICON}
        label={t('erasure.title')}
        onPress={() => {
          onOpen?.();
          openErasure(personId);
        }}
      />
    )
  );
}
