import type { ComponentType } from 'react';
import type { Module } from '@models/accounts/Organization';
import type { Role } from '@models/accounts/User';

export interface Route {
  screen: ComponentType;
  /** Its address in a link or a browser. Parameters arrive from there as text. */
  path: string;
  /** The route exists only for these roles, and only while this module is on. */
  roles?: readonly Role[];
  module?: Module;
  slidesUp?: boolean;
}

export type RouteTable<Params> = Record<keyof Params, Route>;
