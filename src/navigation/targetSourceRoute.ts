import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/**
 * Makes `goBack` and `replace` act on the screen that calls them, and do nothing once it has closed.
 * By default they act on the top screen, which can be another one by the time a save finishes.
 */
export function targetSourceRoute<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Pick<Router<State, Action>, 'getStateForAction'> {
  return {
    getStateForAction(state, action, options) {
      if (action.source && (action.type === 'GO_BACK' || action.type === 'REPLACE')) {
        return router.getStateForAction(state, { ...action, target: state.key }, options) ?? state;
      }
      return router.getStateForAction(state, action, options);
    },
  };
}
