import type { DateKey } from '@/types/entry';
import { calculateStreaks, type Streaks } from '@/utils/streaks';

import type { SqlExecutor } from '../database/sqlConnection';

export async function readStreaks(executor: SqlExecutor, today: DateKey): Promise<Streaks> {
  // One JSON array costs far less than a row per entry or a window function.
  const [row] = await executor.query<{ dayOffsets: string }>(
    `SELECT json_group_array((unixepoch(date) - unixepoch(?)) / 86400) AS dayOffsets FROM entries`,
    [today],
  );
  const dayOffsets = JSON.parse(row?.dayOffsets ?? '[]') as number[];
  return calculateStreaks(new Int32Array(dayOffsets).sort());
}
