import { useEffect, useState } from 'react';

import { logError } from '@/services/logging';
import type { NetworkStatus } from '@/services/network/network';

import { useServices } from './useServices';

// Until the status is known, the user can act and nothing uploads by itself.
const INITIAL_STATUS: NetworkStatus = { isConnected: true, isMetered: true };

export function useNetworkStatus(): NetworkStatus {
  const { network } = useServices();
  const [status, setStatus] = useState(INITIAL_STATUS);
  useEffect(() => {
    network.getStatus().then(setStatus, logError);
    return network.subscribe(setStatus);
  }, [network]);
  return status;
}
