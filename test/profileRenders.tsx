import { Profiler, type ComponentType } from 'react';

import * as textModule from '../src/components/display/AppText';
import { registerCleanup } from './cleanups';
import { fakeMapAdapter } from './fakes/fakeMapAdapter';

/**
 * Wraps every text and map marker in a React Profiler. Call it before rendering. Returns the set to
 * which each render adds an id such as `text Accept` or `marker car`.
 */
export function profileRenders() {
  const renderedIds = new Set<string>();

  function withProfiler<Props extends object>(
    Component: ComponentType<Props>,
    getId: (props: Props) => string,
  ) {
    return function ProfiledComponent(props: Props) {
      return (
        <Profiler id={getId(props)} onRender={(id) => renderedIds.add(id)}>
          <Component {...props} />
        </Profiler>
      );
    };
  }

  const ProfiledText = withProfiler(
    textModule.AppText,
    ({ children }) => `text ${String(children)}`,
  );
  const ProfiledMarker = withProfiler(fakeMapAdapter.Marker, ({ kind }) => `marker ${kind}`);
  const spies = [
    jest.spyOn(textModule, 'AppText').mockImplementation(ProfiledText),
    jest.spyOn(fakeMapAdapter, 'Marker').mockImplementation(ProfiledMarker),
  ];
  registerCleanup(() => spies.forEach((spy) => spy.mockRestore()));
  return renderedIds;
}
