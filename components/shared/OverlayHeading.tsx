import { useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { AppText } from './AppText';

// A view takes no focus while it animates in.
const FOCUS_DELAY_MS = 400;

/** The title of a sheet or dialog. It takes screen reader focus when it appears or changes. */
export function OverlayHeading({ title, isCentered }: { title: string; isCentered?: boolean }) {
  const { screenReader } = useServices();
  const headingRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (headingRef.current) screenReader.focusView(headingRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader, title]);

  return (
    <AppText ref={headingRef} role="heading" variant="heading" isCentered={isCentered}>
      {title}
    </AppText>
  );
}
