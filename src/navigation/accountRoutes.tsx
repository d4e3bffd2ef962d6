import { RoleAccentProvider } from '../features/role/components/RoleAccentProvider';
import { CreditsScreen } from '../screens/account/CreditsScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { IdentifierVerificationScreen } from '../screens/account/IdentifierVerificationScreen';
import { ProfileEditScreen } from '../screens/account/ProfileEditScreen';
import { ProfileOverviewScreen } from '../screens/account/ProfileOverviewScreen';
import { RoleSwitcherScreen } from '../screens/account/RoleSwitcherScreen';
import { SavedAddressesScreen } from '../screens/account/SavedAddressesScreen';
import { SavedAddressFormScreen } from '../screens/account/SavedAddressFormScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { Stack } from './navigators';

export const signInRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="Welcome"
      component={WelcomeScreen}
      options={{ animationTypeForReplace: 'pop' }}
    />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Group>
);

export const profileSetupRoutes = (
  <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);

export const accountRoutes = (
  <Stack.Group>
    {/* The fleet's header and links open these two above the tabs. */}
    <Stack.Group
      screenLayout={({ children }) => <RoleAccentProvider>{children}</RoleAccentProvider>}
    >
      <Stack.Screen name="Profile" component={ProfileOverviewScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
    </Stack.Group>
    <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <Stack.Screen name="IdentifierVerification" component={IdentifierVerificationScreen} />
    <Stack.Screen name="SavedAddresses" component={SavedAddressesScreen} />
    <Stack.Screen name="SavedAddressForm" component={SavedAddressFormScreen} />
    <Stack.Screen name="RoleSwitcher" component={RoleSwitcherScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
