import type { Authentication } from './authentication';

export function createDeviceAuthentication(): Authentication {
  return {};
}
