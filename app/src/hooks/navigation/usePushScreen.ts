import { StackActions, useNavigation } from '@react-navigation/native';
import type { RootStackParamList } from '../../navigation/types';

type PushScreen = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** Opens a screen on top. `navigate` would replace the params of a current screen of that name. */
export function usePushScreen(): PushScreen {
  const navigation = useNavigation();
  return (name, params) => navigation.dispatch(StackActions.push(name, params));
}
