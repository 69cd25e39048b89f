import type { SecureStore } from '@/services/backup/secureStore';

export class FakeSecureStore implements SecureStore {}
