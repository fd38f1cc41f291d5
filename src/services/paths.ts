// Paths in the app's private storage, relative to `Platform.fileSystem`.

/** One subdirectory per vault, in the layout of the vault format. */
export const VAULTS_ROOT = 'documents/vaults';

/** Downloaded blobs. They are ciphertext, and the provider holds another copy. */
export const BLOB_CACHE_ROOT = 'cache/blobs';

/** The only directory that the app writes decrypted files to. */
export const PLAINTEXT_ROOT = 'cache/plaintext';
