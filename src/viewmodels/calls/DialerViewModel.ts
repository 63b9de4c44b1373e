import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '@models/common/PhoneNumber';
import { openDialer } from '@services/device/dialer';

interface Dialer {
  /** Resolves to whether the dialer opened. */
  dialNumber(phone: string): Promise<boolean>;
  /** Set on a device without a dialer. It includes the number. */
  error: string | undefined;
}

export function useDialer(): Dialer {
  const { t } = useTranslation('calls');
  const [error, setError] = useState<string>();
  return {
    error,
    async dialNumber(phone) {
      setError(undefined);
      try {
        await openDialer(phone);
        return true;
      } catch {
        setError(t('noDialer', { phone: formatPhoneNumber(phone) }));
        return false;
      }
    },
  };
}
