import type { ComponentType, ReactElement } from 'react';
import { LaunchView } from '@ui';
import { type Stage, useStage } from '@viewmodels/common/StageViewModel';
import AwaitingUserScreen from '@views/accounts/AwaitingUserScreen';
import DeactivatedScreen from '@views/accounts/DeactivatedScreen';
import WelcomeScreen from '@views/accounts/WelcomeScreen';
import SignInScreen from '@views/signIn/SignInScreen';
import MemberStack from './MemberStack';

const SCREENS: Record<Stage, ComponentType> = {
  starting: LaunchView,
  signedOut: SignInScreen,
  awaitingUser: AwaitingUserScreen,
  deactivated: DeactivatedScreen,
  newcomer: WelcomeScreen,
  member: MemberStack,
};

/** The session decides which screens exist. */
export default function StageSwitch(): ReactElement {
  const Screen = SCREENS[useStage()];
  return <Screen />;
}
