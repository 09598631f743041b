import { StackActions, useNavigation } from '@react-navigation/native';
import { partialMatchKey } from '@tanstack/react-query';
import type { RootStackParamList } from '../../navigation/types';

type ShowScreen = <Name extends 'ClubHome' | 'Meeting'>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** Pops to an open screen with these params, or else pushes one. It never pops a meeting. */
export function useShowScreen(): ShowScreen {
  const navigation = useNavigation();
  return (name, params) => {
    const routes = [...((navigation.getParent() ?? navigation).getState()?.routes ?? [])].reverse();
    const popCount = routes.findIndex(route =>
      partialMatchKey([route.name, route.params], [name, params]),
    );
    const canPop =
      popCount >= 0 && routes.slice(0, popCount).every(route => route.name !== 'Meeting');
    if (!canPop) navigation.dispatch(StackActions.push(name, params));
    else if (popCount > 0) navigation.dispatch(StackActions.pop(popCount));
  };
}
