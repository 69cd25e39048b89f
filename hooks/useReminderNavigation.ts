import type { DateKey } from '@/types/entry';

export function useReminderNavigation(_openWrite: (date: DateKey) => void): void {}
