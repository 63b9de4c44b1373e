import type { MenuItem } from '@ui';
import type { ScreenTarget } from '@viewmodels/common/ScreenLinksViewModel';

/** The route of `screen` decides who sees it. */
export type MenuLink = ScreenTarget & Omit<MenuItem, 'onPress'>;

/** An entry of Home or Settings. */
export type ScreenLink<Group extends string> = MenuLink & { group: Group };
