/** `noPasscode` means that the phone has no screen lock, so nobody can authenticate. */
export type AuthenticationResult = 'success' | 'canceled' | 'failed' | 'noPasscode';

export interface Authentication {
  /** Asks for biometrics or the phone's passcode, showing `promptMessage`. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
