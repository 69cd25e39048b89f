import type { Authentication, AuthenticationResult } from '@/services/appLock/authentication';

export class FakeAuthentication implements Authentication {
  nextResult: AuthenticationResult = 'success';
  readonly promptMessages: string[] = [];

  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    this.promptMessages.push(promptMessage);
    return this.nextResult;
  }
}
