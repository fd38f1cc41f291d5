const MESSAGES = {
  // A vault and its contents
  'wrong-password': 'Wrong password',
  'not-a-vault': 'Not a vault or unsupported format.',
  damaged: 'This file is damaged and cannot be opened.',
  'index-damaged':
    "This vault's file list is damaged. Open it on another device, or restore a backup.",
  'index-missing':
    "This vault's file list was not found. If it is new, try again in a few minutes.",
  'not-found': 'This file is missing from storage.',
  'vault-full': 'This vault has reached its limit of files and folders. Start another vault.',
  locked: 'The vault is locked.',

  // What the user asked for
  'invalid-input': 'That is not valid.',
  'name-taken': 'That name is already used in this folder.',
  'move-into-itself': 'A folder cannot be moved into itself or one of its subfolders.',
  cancelled: 'Cancelled.',

  // The device
  'device-full': 'This device is full. Free some space and try again.',
  'source-changed': 'The file changed while it was being read. Add it again.',
  'copy-failed': 'The copy does not match the original. Try again, or choose another place.',
  interrupted: 'Adding this file was interrupted. Add it again.',
  'original-unavailable':
    'The original is not on this phone and could not be fetched. Go online and try again.',

  // The network and the providers
  offline: 'No connection. Check your network and try again.',
  'file-offline': 'Offline — file not available.',
  'needs-wifi': 'Waiting for Wi-Fi.',
  relink: 'Re-link account.',
  'sign-in-failed': 'Signing in did not work. Try again.',
  'cloud-not-configured':
    'This copy of Tuckaway was built without cloud sign-in. Local vaults work as usual.',
  'backend-unavailable': 'The sign-in service did not answer. Try again.',
  'provider-full': 'Storage full at provider.',
  'provider-busy': 'The provider is not answering properly. Try again in a moment.',
  'provider-refused': 'The provider refused. Check that this account may change the folder.',
  'stale-listing': 'The provider is still catching up. Try again in a moment.',
  conflict: 'Another device changed the vault at the same moment.',

  unexpected: 'Something went wrong. Try again.',
} as const;

export type ErrorKind = keyof typeof MESSAGES;

/** An expected failure. Code branches on `kind`; `message` is safe to show to the user. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly kind: ErrorKind,
    { message = MESSAGES[kind], cause }: { message?: string; cause?: unknown } = {},
  ) {
    super(message, { cause });
  }
}

/** Only the kind may be persisted, because a system error's message can contain a file name. */
export function getErrorKind(error: unknown): ErrorKind {
  return error instanceof AppError ? error.kind : 'unexpected';
}

export function hasErrorKind(error: unknown, ...kinds: ErrorKind[]): boolean {
  return kinds.includes(getErrorKind(error));
}

export function getKindMessage(kind: ErrorKind): string {
  return MESSAGES[kind];
}

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? error.message : MESSAGES.unexpected;
}

/** Returns a rejection handler that maps `not-found` to `fallback` and rethrows other errors. */
export function catchNotFound<T>(fallback: T): (error: unknown) => T {
  return (error) => {
    if (hasErrorKind(error, 'not-found')) return fallback;
    throw error;
  };
}

/** A rejection handler for best-effort operations, or errors that are reported elsewhere. */
export function ignoreError(): undefined {
  return undefined;
}
