import * as z from 'zod/mini';

import { HEADER_FILE, isHeaderFile } from '../../vault/layout';
import type { FolderListing, Provider } from '../provider';
import { DropboxApi, metadataSchema, toRemoteItem } from './api';
import { SessionUploader } from './session-uploader';
import { DropboxStore } from './store';

const accountSchema = z.object({ account_id: z.string(), email: z.string() });
const searchSchema = z.object({
  matches: z.array(z.object({ metadata: z.object({ metadata: metadataSchema }) })),
});

export const dropboxProvider: Provider = {
  rootFolderId: '',
  scopes: ['account_info.read', 'files.metadata.read', 'files.content.read', 'files.content.write'],
  // Without force_reapprove Dropbox skips its consent page, which is where accounts are switched.
  authorizationParams: { token_access_type: 'offline', force_reapprove: 'true' },

  createClient(platform, tokens) {
    const api = new DropboxApi(platform, tokens);
    const sessionUploader = new SessionUploader(api);
    return {
      async getProfile() {
        const account = await api.callRpc('users/get_current_account', null, accountSchema);
        return { remoteId: account.account_id, label: account.email };
      },
      listFolder: (folderId, options) => listFolder(api, folderId, options?.signal),
      openStore: (folderId) => new DropboxStore(api, sessionUploader, folderId),
    };
  },
};

async function listFolder(
  api: DropboxApi,
  folderId: string,
  signal?: AbortSignal,
): Promise<FolderListing> {
  const children = await api.listFolder(folderId, signal);
  const header = children.map((child) => toRemoteItem('', child)).find(isHeaderFile) ?? null;
  const subfolders = children.filter(({ rev }) => rev === undefined);
  if (header || subfolders.length === 0) return { header, subfolders: [] };

  const searchArgs = { query: HEADER_FILE, options: { filename_only: true, max_results: 1000 } };
  // `isVault` is only a hint, so a failed search must not fail the listing.
  const { matches } = await api
    .callRpc('files/search_v2', searchArgs, searchSchema, signal)
    .catch(() => ({ matches: [] }));
  const headerPaths = new Set(matches.map((match) => match.metadata.metadata.path_lower));
  return {
    header,
    subfolders: subfolders.map(({ id, name, path_lower = '' }) => ({
      id,
      name,
      isVault: headerPaths.has(`${path_lower}/${HEADER_FILE}`),
    })),
  };
}
