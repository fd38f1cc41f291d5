import * as z from 'zod/mini';

import { HEADER_FILE, isHeaderFile } from '../../vault/layout';
import type { FolderListing, Provider } from '../provider';
import { DriveApi, FILE_FIELDS, FOLDER_MIME_TYPE, quoteQueryValue } from './api';
import { toRemoteItem } from './path-resolver';
import { DriveStore } from './store';

const SHORTCUT_MIME_TYPE = 'application/vnd.google-apps.shortcut';
const HEADER_CLAUSE = `name=${quoteQueryValue(HEADER_FILE)}`;

const aboutSchema = z.object({
  user: z.object({ permissionId: z.string(), emailAddress: z.string() }),
});

export const driveProvider: Provider = {
  rootFolderId: 'root',
  // The narrower drive.file scope cannot browse folders, and may lose a vault when it is revoked.
  scopes: ['https://www.googleapis.com/auth/drive'],
  authorizationParams: { access_type: 'offline', prompt: 'consent select_account' },

  createClient(platform, tokens) {
    const api = new DriveApi(platform, tokens);
    return {
      async getProfile() {
        const { user } = await api.getJson(
          'about',
          { fields: 'user(permissionId,emailAddress)' },
          aboutSchema,
        );
        return { remoteId: user.permissionId, label: user.emailAddress };
      },
      listFolder: (folderId, options) => listFolder(api, folderId, options?.signal),
      openStore: (folderId) => new DriveStore(api, folderId),
    };
  },
};

async function listFolder(
  api: DriveApi,
  folderId: string,
  signal?: AbortSignal,
): Promise<FolderListing> {
  const typeClause = `mimeType='${FOLDER_MIME_TYPE}' or mimeType='${SHORTCUT_MIME_TYPE}'`;
  const query = `${quoteQueryValue(folderId)} in parents and (${typeClause} or ${HEADER_CLAUSE})`;
  const children = await api.listFiles(query, signal, `${FILE_FIELDS},shortcutDetails`);

  const header = children.map((child) => toRemoteItem('', child)).find(isHeaderFile) ?? null;
  const subfolders = children
    .filter(
      ({ mimeType, shortcutDetails }) =>
        (shortcutDetails?.targetMimeType ?? mimeType) === FOLDER_MIME_TYPE,
    )
    .map(({ id, name, shortcutDetails }) => ({ id: shortcutDetails?.targetId ?? id, name }));
  if (header || subfolders.length === 0) return { header, subfolders: [] };

  // `isVault` is only a hint, so a failed search must not fail the listing.
  const allHeaders = await api
    .listFiles(HEADER_CLAUSE, signal, `${FILE_FIELDS},parents`)
    .catch(() => []);
  const vaultFolderIds = new Set(allHeaders.flatMap(({ parents }) => parents ?? []));
  return {
    header,
    subfolders: subfolders.map((folder) => ({ ...folder, isVault: vaultFolderIds.has(folder.id) })),
  };
}
