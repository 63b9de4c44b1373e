import { createContext, useContext } from 'react';
import type { Services } from '@services/types';
import type { SessionKeeper } from '@store/sessionKeeper';
import type { UserSession } from '@store/userSession';

export interface RunningServices extends Services {
  sessions: SessionKeeper;
}

export const ServicesContext = createContext<RunningServices | null>(null);

export function useServices(): RunningServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('ServicesContext is missing above this component.');
  }
  return services;
}

export function useUserSession(): UserSession {
  const session = useServices().sessions.latest;
  if (!session) {
    throw new Error('This screen is only for a signed-in user.');
  }
  return session;
}
