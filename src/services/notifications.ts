import { createStore } from 'zustand/vanilla';

import { getErrorMessage, hasErrorKind } from '../lib/errors';
import type { BatchFailure } from '../lib/vault/batch';

export interface ToastMessage {
  type: 'success' | 'error' | 'info';
  text: string;
}

export interface ReportItem {
  name: string;
  detail: string;
}

/** An outcome that stays on screen until the user dismisses it. */
export interface Report {
  /** Locking this vault discards the report, because `items` can hold its file names. */
  vaultId: string;
  title: string;
  message: string;
  items?: ReportItem[];
}

export function toReportItems(failures: readonly BatchFailure[]): ReportItem[] {
  return failures.map(({ name, error }) => ({ name, detail: getErrorMessage(error) }));
}

export class Notifications {
  readonly store = createStore<{ toast: ToastMessage | null; reports: Report[] }>(() => ({
    toast: null,
    reports: [],
  }));

  showToast(type: ToastMessage['type'], text: string): void {
    this.store.setState({ toast: { type, text } });
  }

  dismissToast(toast: ToastMessage): void {
    if (this.store.getState().toast === toast) this.store.setState({ toast: null });
  }

  /** Ignores `cancelled`, which is the result of the user's own action. */
  showError(error: unknown): void {
    if (!hasErrorKind(error, 'cancelled')) this.showToast('error', getErrorMessage(error));
  }

  showReport(report: Report): void {
    this.store.setState(({ reports }) => ({ reports: [...reports, report] }));
  }

  dismissReport(report: Report): void {
    this.store.setState(({ reports }) => ({
      reports: reports.filter((other) => other !== report),
    }));
  }

  clearForVault(vaultId: string): void {
    this.store.setState(({ reports }) => ({
      toast: null,
      reports: reports.filter((report) => report.vaultId !== vaultId),
    }));
  }
}
