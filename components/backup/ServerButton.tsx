import type { ComponentProps } from 'react';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { FAILURE_MESSAGES } from '@/constants/backupMessages';
import { useNetworkStatus } from '@/hooks/useNetworkStatus';
import { useServices } from '@/hooks/useServices';
import type { BackupFailure } from '@/types/backup';

interface ServerButtonProps extends ComponentProps<typeof Button> {
  /** Why the previous press failed. */
  failure?: BackupFailure | null;
}

/** A button that needs the backup server. When that is unavailable, it is disabled and says why. */
export function ServerButton({ failure, isDisabled, ...buttonProps }: ServerButtonProps) {
  const isConfigured = useServices().backupServer.url !== null;
  const { isConnected } = useNetworkStatus();
  const isAvailable = isConfigured && isConnected;
  return (
    <>
      {!isConfigured && <Notice icon="server-outline" message={FAILURE_MESSAGES.notConfigured} />}
      {isConfigured && !isConnected && (
        <Notice icon="cloud-offline-outline" message="No connection" />
      )}
      {isAvailable && failure && <FailureNotice failure={failure} />}
      <Button {...buttonProps} isDisabled={isDisabled || !isAvailable} />
    </>
  );
}

export function FailureNotice({ failure }: { failure: BackupFailure }) {
  const isError = failure !== 'canceled';
  return (
    <Notice
      icon={isError ? 'alert-circle-outline' : 'information-circle-outline'}
      message={FAILURE_MESSAGES[failure]}
      isError={isError}
    />
  );
}
