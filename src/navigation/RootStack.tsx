import type { ReactElement } from 'react';

import { selectProfile } from '../redux/api/selectors';
import { useAppSelector } from '../redux/hooks';
import type { RootState } from '../redux/rootReducer';
import { selectSessionStatus } from '../redux/slices/sessionSlice';
import { JobLinkScreen } from '../screens/link/JobLinkScreen';
import { useSlots } from '../services/SlotsContext';
import { accountRoutes, profileSetupRoutes, signInRoutes } from './accountRoutes';
import { driverRoutes } from './driverRoutes';
import { foodRoutes } from './foodRoutes';
import { GlobalOverlays } from './GlobalOverlays';
import { Stack } from './navigators';
import { rideRoutes } from './rideRoutes';
import { RoleHome } from './RoleHome';
import { targetSourceRoute } from './targetSourceRoute';

const ROUTES_BY_STAGE = {
  signIn: signInRoutes,
  profileSetup: profileSetupRoutes,
  main: (
    <>
      <Stack.Screen name="RoleHome" component={RoleHome} />
      <Stack.Screen name="JobLink" component={JobLinkScreen} />
      {accountRoutes}
      {rideRoutes}
      {foodRoutes}
      {driverRoutes}
    </>
  ),
};

function selectStage(state: RootState): keyof typeof ROUTES_BY_STAGE {
  if (selectSessionStatus(state) !== 'signedIn') {
    return 'signIn';
  }
  return selectProfile(state)?.name ? 'main' : 'profileSetup';
}

export function RootStack(): ReactElement {
  const stage = useAppSelector(selectStage);
  const { OverlaySlot } = useSlots();

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={targetSourceRoute}>
        {ROUTES_BY_STAGE[stage]}
      </Stack.Navigator>
      {stage === 'main' && <GlobalOverlays />}
      {stage === 'main' && OverlaySlot && <OverlaySlot />}
    </>
  );
}
