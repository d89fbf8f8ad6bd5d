import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** `useNavigation`, typed with the root stack's routes and methods. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
