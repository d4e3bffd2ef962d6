import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { useActiveLanguage } from '../i18n';
import { useAdapters } from '../services/AdaptersContext';
import { useNavigationTheme } from '../theme';
import { createLinking } from './createLinking';
import { RootStack } from './RootStack';

const DOCUMENT_TITLE = { enabled: false };

// One element for all renders, so that saving the navigation state does not re-render the stack.
const rootStack = <RootStack />;

/** A change of language remounts every screen, at the same position in the stack. */
export function NavigationRoot(): ReactElement {
  const { notifications } = useAdapters();
  const linking = useMemo(() => createLinking(notifications), [notifications]);
  const [navigationState, setNavigationState] = useState<NavigationState>();

  return (
    <NavigationContainer
      key={useActiveLanguage()}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      initialState={navigationState}
      onStateChange={setNavigationState}
    >
      {rootStack}
    </NavigationContainer>
  );
}
