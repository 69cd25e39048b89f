import type { Dictation } from '@/services/dictation/dictation';

export class FakeDictation implements Dictation {}
