import type { DateTimeRequest } from '@/services/dateTimePicker/dateTimePicker';

export class FakeDateTimePicker {
  readonly kind = 'dialog';
  /** The user's next choice. null cancels. */
  nextValue: Date | null = null;
  lastRequest: DateTimeRequest | null = null;

  async open(request: DateTimeRequest): Promise<Date | null> {
    this.lastRequest = request;
    return this.nextValue;
  }
}
