import type { ReactElement } from 'react';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { ListFrame } from '@ui';
import { useOrganization } from '@viewmodels/common/SessionViewModel';

export default function HomeScreen(): ReactElement {
  return (
    <ListFrame
      title={useOrganization()?.name ?? ''}
      banner={<ConnectionBanner />}
    >
      {null}
    </ListFrame>
  );
}
