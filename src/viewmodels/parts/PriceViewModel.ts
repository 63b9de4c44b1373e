import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { getUnitPrice, type PartOffer, type Priced } from '@models/parts/Part';
import { getPartOffers } from '@models/parts/PartOperations';
import {
  type Requested,
  useRequest,
} from '@viewmodels/common/RequestViewModel';

/** The price and stock of up to `PART_LIMITS.batchSize` parts, for anyone who may order for the machine. */
export const usePartOffers = (
  machineId: string,
  partIds: string[],
): Requested<PartOffer[]> => useRequest(getPartOffers, { machineId, partIds });

export function usePriceFormat(): (priced: Priced) => string {
  const { t } = useTranslation('parts');
  const { money } = useFormats();
  return priced => {
    const price = getUnitPrice(priced);
    return price ? money(price.amount, price.currency) : t('priceOnRequest');
  };
}
