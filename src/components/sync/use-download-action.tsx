import { useAsyncAction } from '../../hooks/use-async-action';
import type { Overlay } from '../../hooks/use-overlay';
import { formatSize } from '../../lib/labels';
import { type Entry, isFile } from '../../lib/tree/entry';
import type { NetworkOptions } from '../../services/connectivity';
import type { Vault } from '../../services/vault';
import { measureDownloadSize } from '../../services/vault/statistics';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';

type DownloadAction = (options: NetworkOptions) => Promise<void>;

/**
 * Returns a function that runs an action on the content of `entries`. If that needs a download
 * while Wi-Fi only is blocking it, the user is asked first.
 */
export function useDownloadAction(
  vault: Vault,
  { showOverlay, closeOverlay }: Overlay,
): (entries: readonly Entry[], action: DownloadAction) => void {
  const [runAction, isRunning] = useAsyncAction((action: DownloadAction, options: NetworkOptions) =>
    action(options),
  );

  const [confirmAndRunAction] = useAsyncAction(
    async (entries: readonly Entry[], action: DownloadAction) => {
      if (isRunning)
        return vault.notifications.showToast(
          'info',
          'Wait for the current job to finish, or cancel it.',
        );
      const files = vault.session
        .getTree()
        .withDescendants(entries.map(({ id }) => id))
        .filter(isFile);
      const downloadSize =
        vault.connectivity.getBlocker() === 'needs-wifi'
          ? await measureDownloadSize(vault, files)
          : 0;
      if (downloadSize === 0) return runAction(action, {});
      showOverlay(
        <ConfirmDialog
          title="You are not on Wi-Fi"
          message={`This needs to download ${formatSize(downloadSize)}.`}
          confirmLabel="Use mobile data"
          onConfirm={() => runAction(action, { allowsCellular: true })}
          onClose={closeOverlay}
        />,
      );
    },
  );
  return confirmAndRunAction;
}
