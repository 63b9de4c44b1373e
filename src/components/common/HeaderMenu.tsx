import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceDialog, glyphs, IconButton, type IconName } from '@ui';

interface Item {
  label: string;
  icon: IconName;
  /** Null hides the item. */
  onPress: (() => void) | null;
}

/** A header's overflow button. Renders nothing if every item is hidden. */
export default function HeaderMenu({
  items,
}: {
  items: readonly Item[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = items
    .filter(({ onPress }) => onPress)
    .map(({ label, icon }) => ({ value: label, label, icon }));
  return options.length === 0 ? null : (
    <>
      <IconButton
        variant="onHeader"
        icon={glyphs.more}
        label={t('moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceDialog
        visible={isOpen}
        title={t('moreActions')}
        options={options}
        onChange={chosen =>
          items.find(({ label }) => label === chosen)?.onPress?.()
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
