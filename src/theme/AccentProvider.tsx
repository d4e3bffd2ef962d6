import { createContext, type ComponentType, type ReactElement, type ReactNode } from 'react';

import type { Accent } from './themes';

export const AccentContext = createContext<Accent>('brand');

type Props = { accent: Accent; children: ReactNode };

export function AccentProvider({ accent, children }: Props): ReactElement {
  return <AccentContext value={accent}>{children}</AccentContext>;
}

/** Wraps a route component so that its own hooks read `accent` too. */
export function withAccent<ComponentProps extends object>(
  accent: Accent,
  Component: ComponentType<ComponentProps>,
): ComponentType<ComponentProps> {
  return function AccentedComponent(props: ComponentProps): ReactElement {
    return (
      <AccentProvider accent={accent}>
        <Component {...props} />
      </AccentProvider>
    );
  };
}
