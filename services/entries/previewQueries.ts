import type { EntryPreview } from '@/types/entry';

import type { SqlExecutor } from '../database/sqlConnection';

export function listEntryPreviews(executor: SqlExecutor): Promise<EntryPreview[]> {
  return executor.query<EntryPreview>(
    `SELECT date, preview, first_line AS firstLine, rating, local_path AS thumbnailPath
     FROM entries LEFT JOIN images ON entry_id = entries.id AND position = 0
     ORDER BY date DESC`,
  );
}
