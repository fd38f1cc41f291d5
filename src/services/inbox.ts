import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from './context';
import type { PickedFile } from '../platform/pickers';

/** Files shared from other apps that are waiting for the user to choose a destination. */
export class Inbox {
  readonly store = createStore<{ files: PickedFile[] }>(() => ({ files: [] }));

  constructor(private readonly context: ServiceContext) {}

  async collectReceivedFiles(): Promise<void> {
    try {
      const receivedFiles = await this.context.platform.sharing.takeReceivedFiles();
      if (receivedFiles.length > 0)
        this.store.setState(({ files }) => ({ files: [...files, ...receivedFiles] }));
    } catch (error) {
      this.context.notifications.showError(error);
    }
  }

  /** Empties the inbox. The caller becomes responsible for deleting the temporary copies. */
  takeFiles(): PickedFile[] {
    const { files } = this.store.getState();
    this.store.setState({ files: [] });
    return files;
  }

  async discardFiles(): Promise<void> {
    await Promise.allSettled(this.takeFiles().map((file) => file.deleteTemporaryCopy()));
  }
}
