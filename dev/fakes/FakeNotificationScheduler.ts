import type { NotificationScheduler } from '@/services/reminders/notificationScheduler';
import type { NotificationPermission, NotificationRequest } from '@/types/reminders';

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt, which appears only while `permission` is undetermined. */
  promptAnswer: NotificationPermission = 'granted';
  failsScheduling = false;
  readonly pendingRequests = new Map<string, NotificationRequest>();
  /** The calls that changed something, oldest first. */
  readonly calls: string[] = [];
  private tapListener: ((deliveredAt: Date) => void) | null = null;
  private unreportedTap: Date | null = null;

  /** Simulates a tap on a notification. Without a subscriber, it is the tap that starts the app. */
  tapNotification(deliveredAt: Date): void {
    if (this.tapListener) this.tapListener(deliveredAt);
    else this.unreportedTap = deliveredAt;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.calls.push('prompt');
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async listPendingIds(): Promise<string[]> {
    return [...this.pendingRequests.keys()];
  }

  async schedule(request: NotificationRequest): Promise<void> {
    if (this.failsScheduling) throw new Error(`Failed to schedule notification ${request.id}`);
    this.calls.push(`schedule ${request.id}`);
    this.pendingRequests.set(request.id, request);
  }

  async cancel(id: string): Promise<void> {
    this.calls.push(`cancel ${id}`);
    this.pendingRequests.delete(id);
  }

  async dismissDelivered(): Promise<void> {
    this.calls.push('dismissDelivered');
  }

  subscribeToTaps(listener: (deliveredAt: Date) => void): () => void {
    this.tapListener = listener;
    if (this.unreportedTap) listener(this.unreportedTap);
    this.unreportedTap = null;
    return () => {
      this.tapListener = null;
    };
  }
}
