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
  interrupted: 'Adding this file was interrupted. Add it again.',
  'media-denied': 'Tuckaway has no access to your photos.',
  'original-unavailable':
    'The original is not on this phone and could not be fetched. Go online and try again.',

  // The network and the providers
  offline: 'No connection. Check your network and try again.',
  'file-offline': 'Offline — file not available.',
  'needs-wifi': 'Waiting for Wi-Fi.',
  relink: 'Re-link account.',
  'sign-in-failed': 'Signing in did not work. Try again.',
  'backend-unavailable': 'The sign-in service did not answer. Try again.',
  'provider-full': 'Storage full at provider.',
  'provider-busy': 'The provider is not answering properly. Try again in a moment.',
  'provider-refused': 'The provider refused. Check that this account may change the folder.',
  conflict: 'Another device changed the vault at the same moment.',

  unexpected: 'Something went wrong. Try again.',
} as const;

export type ErrorKind = keyof typeof MESSAGES;

/** A failure that we foresee. Code decides by its `kind`; its message is fit to show the user. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly kind: ErrorKind,
    { message = MESSAGES[kind], cause }: { message?: string; cause?: unknown } = {},
  ) {
    super(message, { cause });
  }
}

/** The only part of an error that may be stored, since a system's message can hold a file name. */
export function errorKind(error: unknown): ErrorKind {
  return error instanceof AppError ? error.kind : 'unexpected';
}

export function isError(error: unknown, ...kinds: ErrorKind[]): boolean {
  return kinds.includes(errorKind(error));
}

export function messageFor(kind: ErrorKind): string {
  return MESSAGES[kind];
}

export function errorMessage(error: unknown): string {
  return error instanceof AppError ? error.message : MESSAGES.unexpected;
}

/** A `catch` handler that gives `fallback` for `not-found`, and throws anything else on. */
export function ifMissing<T>(fallback: T): (error: unknown) => T {
  return (error) => {
    if (isError(error, 'not-found')) return fallback;
    throw error;
  };
}
