import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// An interface has no index signature, which `ParamListBase` requires; a mapped type does.
type RouteParams = Pick<ReactNavigation.RootParamList, keyof ReactNavigation.RootParamList>;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
