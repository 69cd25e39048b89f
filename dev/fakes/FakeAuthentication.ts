import type { Authentication } from '@/services/appLock/authentication';

export class FakeAuthentication implements Authentication {}
