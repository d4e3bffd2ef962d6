import type { AnyListenerPredicate } from '@reduxjs/toolkit';

import type { RootState } from './rootReducer';

/** Returns a listener predicate that matches the actions that change the result of `select`. */
export function createChangePredicate(
  select: (state: RootState) => unknown,
): AnyListenerPredicate<RootState> {
  return (_action, state, previousState) => select(state) !== select(previousState);
}
