import {
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useContext } from 'react';

import { RouteNamesContext } from '@/contexts/routes-context';

export type RouteName = keyof ReactNavigation.RootParamList;
export type RouteParams = { [Name in RouteName]: ReactNavigation.RootParamList[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/** `id` edits a record. `newId` creates one with that id, so that the calling picker can select it. */
export interface RecordFormParams {
  id?: string;
  newId?: string;
}

export type GetLink = <Name extends RouteName>(
  name: Name,
  ...params: undefined extends RouteParams[Name] ? [RouteParams[Name]?] : [RouteParams[Name]]
) => (() => void) | undefined;

/** Goes back without the discard warning, for a screen whose record no longer exists. */
export const FORCED_BACK_ACTION = { type: 'GO_BACK', payload: { isForced: true } };

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}

/** NAVIGATE reuses a current screen of the same name, and would replace its record and its input. */
function buildLinkAction(
  { routes, index }: NavigationState,
  name: RouteName,
  params: object | undefined,
): NavigationAction {
  const getRecordId = (routeParams?: RecordFormParams): string | undefined => routeParams?.id;
  const currentRoute = routes[index];
  const isOtherRecord =
    currentRoute.name === name && getRecordId(currentRoute.params) !== getRecordId(params);
  return { type: isOtherRecord ? 'PUSH' : 'NAVIGATE', payload: { name, params } };
}

/** `getLink` returns a press handler, or undefined when the member may not open the route. */
export function useLinks(): GetLink {
  const navigation = useAppNavigation();
  const routeNames = useContext(RouteNamesContext);
  return (name, ...[params]) =>
    routeNames.has(name)
      ? () => navigation.dispatch((state) => buildLinkAction(state, name, params))
      : undefined;
}
