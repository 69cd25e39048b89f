import type { NotificationPermission, NotificationRequest } from '@/types/reminders';

/** The operating system's local notifications. */
export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, unless the system has a final answer already. */
  requestPermission(): Promise<NotificationPermission>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending request that has the same `id`. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the app's delivered notifications from the notification center. */
  dismissDelivered(): Promise<void>;
  /**
   * Reports each tap on a notification once, including a tap that preceded the subscription.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (deliveredAt: Date) => void): () => void;
}
