import type { NotificationRequest } from '@/types/reminders';

import { Checkbox, Log, Section, type SectionProps, Select } from './controls';

function formatRequest({ trigger, title }: NotificationRequest): string {
  const day = trigger.kind === 'weekly' ? `Weekday ${trigger.weekday}` : trigger.date;
  return `${day} ${trigger.time}  ${title}`;
}

export function SettingsSection({ services }: SectionProps) {
  const { notificationScheduler, authentication, screenPrivacy } = services;
  return (
    <Section title="Settings">
      <Select
        label="Notification permission"
        value={notificationScheduler.permission}
        options={['undetermined', 'granted', 'denied']}
        onChange={(permission) => Object.assign(notificationScheduler, { permission })}
      />
      <Checkbox
        label="Scheduling fails"
        value={notificationScheduler.failsScheduling}
        onChange={(failsScheduling) => Object.assign(notificationScheduler, { failsScheduling })}
      />
      <Log
        lines={[...notificationScheduler.pendingRequests.values()].map(formatRequest)}
        emptyText="No pending reminders"
      />
      <button onClick={() => notificationScheduler.tapNotification(new Date())}>
        Tap a reminder
      </button>
      <Select
        label="Authentication result"
        value={authentication.nextResult}
        options={['success', 'canceled', 'failed', 'noPasscode']}
        onChange={(nextResult) => Object.assign(authentication, { nextResult })}
      />
      <div>Hidden in the app switcher: {screenPrivacy.isEnabled ? 'yes' : 'no'}</div>
      <div>To lock the app, turn on app lock and leave this tab for a minute.</div>
    </Section>
  );
}
