import type { EntryPreview } from '@/types/entry';

import { type MonthKey, toMonthKey } from './monthKey';

export type DiaryRow =
  | { type: 'heading'; month: MonthKey; entryCount: number }
  | { type: 'entry'; entry: EntryPreview; isFirstInMonth: boolean; isLastInMonth: boolean };

/** Inserts a heading before each month of `previews`, which are sorted by date. */
export function buildDiaryRows(
  previews: EntryPreview[],
  entryCounts: Map<MonthKey, number>,
): DiaryRow[] {
  return previews.flatMap((entry, index): DiaryRow[] => {
    const month = toMonthKey(entry.date);
    const isFirstInMonth = !previews[index - 1]?.date.startsWith(month);
    const isLastInMonth = !previews[index + 1]?.date.startsWith(month);
    const row: DiaryRow = { type: 'entry', entry, isFirstInMonth, isLastInMonth };
    if (!isFirstInMonth) return [row];
    return [{ type: 'heading', month, entryCount: entryCounts.get(month) ?? 0 }, row];
  });
}
