import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLock } from '@/components/appLock/AppLock';
import { DialogHost } from '@/components/shared/DialogHost';
import { ToastHost } from '@/components/shared/ToastHost';
import { useAutomaticBackup } from '@/hooks/useAutomaticBackup';
import { useReminderScheduling } from '@/hooks/useReminderScheduling';
import { useOverlayStore } from '@/store/overlayStore';

import { RootNavigator } from './navigation/RootNavigator';

// A separate component, so that the state these hooks subscribe to re-renders no screen.
function BackgroundTasks() {
  useReminderScheduling();
  useAutomaticBackup();
  return null;
}

function ScreenLayer({ children }: PropsWithChildren) {
  const hasOverlay = useOverlayStore((state) => state.overlayIds.length > 0);
  return (
    <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

/** The layers of the running app, bottom first: screens, overlays, toast, app lock. */
export function AppContent() {
  return (
    <>
      <BackgroundTasks />
      <AppLock>
        <PortalProvider>
          <ScreenLayer>
            <RootNavigator />
          </ScreenLayer>
          <DialogHost />
        </PortalProvider>
        <ToastHost />
      </AppLock>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
