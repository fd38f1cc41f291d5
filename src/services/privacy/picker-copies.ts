import { ignoreError } from '../../lib/errors';
import type { Pickers } from '../../platform/pickers';

/** Deletes the plaintext copies that pickers make, but never while an import still needs them. */
export class PickerCopies {
  private userCount = 0;

  constructor(private readonly pickers: Pickers) {}

  async runWithCopies<T>(operation: () => Promise<T>): Promise<T> {
    this.userCount++;
    try {
      return await operation();
    } finally {
      this.userCount--;
      await this.deleteUnusedCopies();
    }
  }

  async deleteUnusedCopies(): Promise<void> {
    if (this.userCount === 0) await this.pickers.deleteTemporaryCopies().catch(ignoreError);
  }
}
