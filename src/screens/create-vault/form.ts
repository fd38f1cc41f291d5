import type { FieldErrors, Resolver } from 'react-hook-form';

import { isLongEnough, PASSWORD_TOO_SHORT, PASSWORDS_DIFFER } from '../../lib/format/header';
import { nameProblem } from '../../lib/tree/names';
import { MAX_VAULT_NAME_LENGTH } from '../../services/vaults/vault-name';

export interface VaultForm {
  name: string;
  password: string;
  confirmation: string;
  isAcknowledged: boolean;
}

export const EMPTY_VAULT_FORM: VaultForm = {
  name: '',
  password: '',
  confirmation: '',
  isAcknowledged: false,
};

/** Applies the same rules that `createVault` enforces. */
export const validateVaultForm: Resolver<VaultForm> = (values) => {
  const errors: FieldErrors<VaultForm> = {};
  const nameError = nameProblem(values.name, MAX_VAULT_NAME_LENGTH);
  if (nameError) errors.name = { type: 'validate', message: nameError };
  if (!isLongEnough(values.password))
    errors.password = { type: 'minLength', message: PASSWORD_TOO_SHORT };
  if (values.confirmation.normalize() !== values.password.normalize())
    errors.confirmation = { type: 'validate', message: PASSWORDS_DIFFER };
  if (!values.isAcknowledged) errors.isAcknowledged = { type: 'required' };
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
};
