import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';

import { targetSourceRoute } from '../targetSourceRoute';

const routeNames = ['Home', 'Form', 'Inbox', 'Code'];
const options = { routeNames, routeParamList: {}, routeGetIdList: {} };
const router = StackRouter({});

/** Returns the route names after `action`. Each route's key is its name. */
function applyAction(names: string[], action: Parameters<typeof router.getStateForAction>[1]) {
  const routes = names.map((name) => ({ key: name, name }));
  const state = router.getRehydratedState({ routes }, options);
  const result = targetSourceRoute(router).getStateForAction(state, action, options);
  return result?.routes.map(({ name }) => name);
}

const formGoBack = { ...CommonActions.goBack(), source: 'Form' };

it('closes the top screen when it goes back', () => {
  expect(applyAction(['Home', 'Form'], formGoBack)).toEqual(['Home']);
});

it('closes a covered screen that goes back, and keeps the screen above it', () => {
  expect(applyAction(['Home', 'Form', 'Inbox'], formGoBack)).toEqual(['Home', 'Inbox']);
});

it('ignores goBack from a closed screen', () => {
  expect(applyAction(['Home', 'Inbox'], formGoBack)).toEqual(['Home', 'Inbox']);
});

it('ignores replace from a closed screen', () => {
  const action = { ...StackActions.replace('Code'), source: 'Form' };

  expect(applyAction(['Home'], action)).toEqual(['Home']);
});

it("closes the top screen for the system's back action, which has no source", () => {
  expect(applyAction(['Home', 'Form'], CommonActions.goBack())).toEqual(['Home']);
});
