import type { ReactElement } from 'react';
import { LaunchView } from '@ui';
import { useStage } from '@viewmodels/common/StageViewModel';
import MemberStack from './MemberStack';

/** The session decides which screens exist. */
export default function StageSwitch(): ReactElement {
  return useStage() === 'member' ? <MemberStack /> : <LaunchView />;
}
