import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import mime from 'mime';

import { AppError } from '../../lib/errors';
import type { PickedFile, Pickers } from '../pickers';
import { createDocumentTree } from './document-tree';
import { translateWriteErrors } from './file-handles';
import { appendToUri, createUriFileSystem } from './file-system';
import { deleteTemporaryCopies, toPickedFile } from './temporary-copies';

/** The options that stop the picker from transcoding, or from substituting a low-resolution copy. */
const ORIGINAL_MEDIA_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images', 'videos'],
  allowsMultipleSelection: true,
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export const phonePickers: Pickers = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, mimeType, size, lastModified }) =>
      toPickedFile(uri, {
        name,
        mime: mimeType ?? null,
        size: size ?? null,
        modifiedAt: lastModified,
      }),
    );
  },

  requestMediaPermission: async () =>
    (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,

  async pickMedia() {
    try {
      const { assets } = await translateWriteErrors(() =>
        ImagePicker.launchImageLibraryAsync(ORIGINAL_MEDIA_OPTIONS),
      );
      return (assets ?? []).map(toPickedMedia);
    } catch (cause) {
      throw /^ERR_FAILED_TO_(READ|PICK)_/.test(getErrorCode(cause))
        ? new AppError('original-unavailable', { cause })
        : cause;
    }
  },

  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      if (directory.uri.startsWith('content:')) return createDocumentTree(directory);
      return {
        ...createUriFileSystem((path) => appendToUri(directory.uri, path)),
        name: directory.name,
      };
    } catch (error) {
      if (getErrorCode(error).endsWith('_CANCELLED')) return null;
      throw error;
    }
  },

  deleteTemporaryCopies,
};

/** The extension in `uri` is unreliable: Android names every video .mp4 and HEIC files .jpeg. */
function toPickedMedia({
  uri,
  fileName,
  fileSize,
  mimeType,
  type,
}: ImagePicker.ImagePickerAsset): PickedFile {
  const name =
    fileName ??
    `${type === 'video' ? 'Video' : 'Photo'}.${mime.getExtension(mimeType ?? '') ?? 'bin'}`;
  return toPickedFile(uri, {
    name,
    mime: mimeType ?? null,
    size: fileSize ?? null,
    modifiedAt: null,
  });
}
