import type { ComponentType } from 'react';
import type { Module } from '@models/accounts/Organization';
import type { Role } from '@models/accounts/User';

export interface Route {
  screen: ComponentType;
  /** Its address in a link or a browser. Parameters arrive from there as text. */
  path: string;
  /** The route exists only for these roles, and only while this module, or any in this list, is on. */
  roles?: readonly Role[];
  module?: Module | readonly Module[];
  /** Also covers the desktop sidebar. */
  slidesUp?: boolean;
  /** Its content takes sideways drags, so iOS swipes back only from the edge. */
  hasDragGestures?: boolean;
}

export type RouteTable<Params> = Record<keyof Params, Route>;
