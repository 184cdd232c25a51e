import type { AccessRule, Role } from '@windrow/domain';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { RouteName, ScreenProps } from '@/hooks/use-app-navigation';

interface NamedRoute<Name extends RouteName> {
  name: Name;
  component: ComponentType<ScreenProps<Name>>;
  /** Without a title, the screen has no header. */
  titleKey?: ParseKeys;
  /** The title of a form whose params have the `id` of an existing record. */
  editTitleKey?: ParseKeys;
  /** The route is registered only for members who pass this rule. */
  access?: AccessRule;
  /** Also limits the route to these roles, for a screen that no permission covers. */
  roles?: readonly Role[];
}

export type RouteDefinition = { [Name in RouteName]: NamedRoute<Name> }[RouteName];
