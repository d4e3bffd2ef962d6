import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RoleTabParams, RootStackParams } from './routeParams';

export const Stack = createNativeStackNavigator<RootStackParams>();

export const Tab = createBottomTabNavigator<RoleTabParams>();
