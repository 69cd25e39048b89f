import type { TransferProgress } from '@/types/transfer';

const TIME_SLICE_MS = 40;

export class TransferCanceledError extends Error {
  constructor() {
    super('The transfer was canceled');
  }
}

/** Progress, cancellation and time slicing for one export or import on the JavaScript thread. */
export class TransferTask {
  private isCanceled = false;
  private phase: TransferProgress['phase'] | null = null;
  private sliceEndTime = performance.now() + TIME_SLICE_MS;

  constructor(private readonly onProgress?: (progress: TransferProgress) => void) {}

  cancel(): void {
    this.isCanceled = true;
  }

  throwIfCanceled(): void {
    if (this.isCanceled) throw new TransferCanceledError();
  }

  /** Lets the screen render once the time slice is used up. Rejects after `cancel`. */
  async yieldIfDue(): Promise<void> {
    if (this.isSliceOver()) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
    this.throwIfCanceled();
  }

  /** Like `yieldIfDue`. Calls `onProgress` once per phase and once per time slice. */
  reportProgress(progress: TransferProgress): Promise<void> {
    if (progress.phase !== this.phase || this.isSliceOver()) this.onProgress?.(progress);
    this.phase = progress.phase;
    return this.yieldIfDue();
  }

  /** `Array.map` in time slices. */
  async mapItems<Item, Result>(
    phase: TransferProgress['phase'],
    items: Item[],
    transform: (item: Item, index: number) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      if (results.length === 0 || this.isSliceOver()) {
        await this.reportProgress({
          phase,
          completedCount: results.length,
          totalCount: items.length,
        });
      }
      results.push(transform(item, results.length));
    }
    return results;
  }

  private isSliceOver(): boolean {
    return performance.now() >= this.sliceEndTime;
  }
}
