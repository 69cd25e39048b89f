import type { Entry } from '@/types/entry';

export function ShareButton(_props: { entry: Entry }) {
  return null;
}
