import { Fragment, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useAppLock } from '@/hooks/useAppLock';

import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

// iOS presents the share sheet and the pickers above the root view, and keeps them open in the
// background. On Android they are separate activities.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** `children` stay mounted while they are hidden, so drafts and navigation state survive. */
export function AppLock({ children }: PropsWithChildren) {
  const { status, hasUnlockFailed, unlock } = useAppLock();
  const isLocked = status === 'locked';
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={status !== 'unlocked'}
        collapsable={false}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {status !== 'unlocked' && (
        <TopLayer>
          <View style={StyleSheet.absoluteFill}>
            {isLocked ? (
              <LockScreen hasFailed={hasUnlockFailed} onUnlock={unlock} />
            ) : (
              <PrivacyCover />
            )}
          </View>
        </TopLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
