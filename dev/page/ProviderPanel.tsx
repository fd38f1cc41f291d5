import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ignoreError } from '../../src/lib/errors';
import { switchStore } from '../browser/simulator';
import { BACKEND_MODES, type BackendMode, getStandInUrl, TEST_LOGINS } from '../stand-in-config';
import type { AccountSummary } from '../stand-ins/control';

const MAX_LISTED_FILES = 30;
const SLOW_LATENCY_MS = 1500;

const BACKEND_LABELS: Record<BackendMode, string> = {
  real: 'Real (Express)',
  fixed: 'Stand-in: fixed tokens',
  401: 'Stand-in: answers 401',
  503: 'Stand-in: answers 503',
  slow: 'Stand-in: never answers',
};

async function fetchAccounts(): Promise<AccountSummary[]> {
  const response = await fetch(`${getStandInUrl()}/control/accounts`);
  return (await response.json()) as AccountSummary[];
}

export function ProviderPanel(): ReactElement {
  const { backendMode } = useStore(switchStore);
  const [accounts, setAccounts] = useState<AccountSummary[]>([]);
  const reloadAccounts = useCallback(() => void fetchAccounts().then(setAccounts, ignoreError), []);
  useEffect(reloadAccounts, [reloadAccounts]);

  return (
    <div onPointerEnter={reloadAccounts}>
      <h2>Providers</h2>
      <p>
        Test logins: {TEST_LOGINS.join(', ')}, or any address ending in .test. They need no
        password.
      </p>
      <label>
        Backend{' '}
        <select
          value={backendMode}
          onChange={({ target }) =>
            switchStore.setState({ backendMode: target.value as BackendMode })
          }
        >
          {BACKEND_MODES.map((mode) => (
            <option key={mode} value={mode}>
              {BACKEND_LABELS[mode]}
            </option>
          ))}
        </select>
      </label>
      <h2>
        What the providers hold <button onClick={reloadAccounts}>Reload</button>
      </h2>
      {accounts.map((account) => (
        <AccountControls
          key={`${account.providerId}/${account.email}`}
          account={account}
          onChange={reloadAccounts}
        />
      ))}
    </div>
  );
}

function AccountControls({
  account,
  onChange,
}: {
  account: AccountSummary;
  onChange: () => void;
}): ReactElement {
  const { providerId, email, faults, files } = account;
  function sendCommand(command: string, body: object = {}): void {
    const url = `${getStandInUrl()}/control/accounts/${providerId}/${encodeURIComponent(email)}/${command}`;
    void fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }).then(onChange);
  }

  return (
    <fieldset>
      <legend>
        {providerId} {email}
      </legend>
      <label>
        <input
          type="checkbox"
          defaultChecked={faults.isFull}
          onChange={({ target }) => sendCommand('faults', { isFull: target.checked })}
        />{' '}
        Provider is full
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked={faults.latencyMs > 0}
          onChange={({ target }) =>
            sendCommand('faults', { latencyMs: target.checked ? SLOW_LATENCY_MS : 0 })
          }
        />{' '}
        Provider is slow
      </label>
      <button onClick={() => sendCommand('expire')}>Expire token</button>
      <button onClick={() => sendCommand('revoke')}>Revoke access</button>
      <pre>
        {files.slice(0, MAX_LISTED_FILES).map(({ path, size }) => `${path}  ${size}\n`)}
        {files.length} files
      </pre>
    </fieldset>
  );
}
