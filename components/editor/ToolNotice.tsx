import type { IconName } from '@/components/shared/Icon';
import { Notice } from '@/components/shared/Notice';
import { useServices } from '@/hooks/useServices';
import { logError } from '@/services/logging';
import type { EditorNoticeKind } from '@/types/editorNotice';

const NOTICES: Record<
  EditorNoticeKind,
  { icon: IconName; message: string; needsPermission?: true }
> = {
  microphoneDenied: {
    icon: 'mic-off',
    message: 'Voice entry needs microphone access',
    needsPermission: true,
  },
  dictationOffline: { icon: 'cloud-offline', message: 'Voice entry needs a connection' },
  dictationUnavailable: {
    icon: 'mic-off',
    message: 'Voice entry is not available on this phone right now. You can still type.',
  },
  cameraDenied: {
    icon: 'camera',
    message: 'Taking a photo needs camera access',
    needsPermission: true,
  },
  libraryDenied: {
    icon: 'images',
    message: 'Adding photos needs access to your library',
    needsPermission: true,
  },
  pickerFailed: { icon: 'alert-circle', message: 'No photo could be added. Please try again.' },
  imageUnreadable: {
    icon: 'alert-circle',
    message: 'A photo could not be read and was left out. Try another one.',
  },
  diskFull: {
    icon: 'alert-circle',
    message: 'Your phone is out of space, so a photo was left out. Free some up and try again.',
  },
};

/** Explains why Mic or Image did not work. */
export function ToolNotice({ kind, onDismiss }: { kind: EditorNoticeKind; onDismiss: () => void }) {
  const { openSystemSettings } = useServices();
  const { icon, message, needsPermission } = NOTICES[kind];
  const action = needsPermission && {
    label: 'Open settings',
    onPress: () => openSystemSettings().catch(logError),
  };
  return <Notice isError icon={icon} message={message} action={action} onDismiss={onDismiss} />;
}
