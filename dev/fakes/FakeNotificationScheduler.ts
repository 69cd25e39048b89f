import type { NotificationScheduler } from '@/services/reminders/notificationScheduler';

export class FakeNotificationScheduler implements NotificationScheduler {}
