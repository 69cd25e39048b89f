import type { PropsWithChildren } from 'react';

export function AppLock({ children }: PropsWithChildren) {
  return children;
}
