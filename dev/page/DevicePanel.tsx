import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { NetworkType } from '../../src/platform/device';
import { openFileDialog } from '../browser/pickers';
import {
  leaveApp,
  processStore,
  returnToApp,
  shareFilesToApp,
  switchStore,
} from '../browser/simulator';
import { openDirectorySheet } from '../browser/system-sheets';

const MINUTES_AWAY = [0, 2, 6, 16];

export function DevicePanel(): ReactElement {
  const { networkType, isPhotoAccessAllowed } = useStore(switchStore);
  const { isCaptureBlocked, isKeptAwake } = useStore(processStore);
  const secondDeviceUrl = `http://second.localhost:${location.port}`;

  return (
    <>
      <h2>This device</h2>
      <p>
        A reload kills and relaunches the app. Each host name is a separate device, open in one tab
        at a time:{' '}
        <a href={secondDeviceUrl} target="_blank" rel="noreferrer">
          open a second device
        </a>
        .
      </p>
      <label>
        Network{' '}
        <select
          value={networkType}
          onChange={({ target }) =>
            switchStore.setState({ networkType: target.value as NetworkType })
          }
        >
          <option value="wifi">Wi-Fi</option>
          <option value="cellular">Mobile data</option>
          <option value="none">Airplane mode</option>
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          checked={isPhotoAccessAllowed}
          onChange={({ target }) => switchStore.setState({ isPhotoAccessAllowed: target.checked })}
        />{' '}
        Allow photo access
      </label>
      <p>
        <button onClick={leaveApp}>Send to background</button> Return after{' '}
        {MINUTES_AWAY.map((minutes) => (
          <button key={minutes} onClick={() => returnToApp(minutes)}>
            {minutes} min
          </button>
        ))}
      </p>
      <p>
        <button onClick={() => void openFileDialog().then(shareFilesToApp)}>
          Share from another app
        </button>
        <button onClick={() => void openDirectorySheet()}>Browse phone storage</button>
      </p>
      <p>
        Screenshots: {isCaptureBlocked ? 'blocked' : 'allowed'}. Screen:{' '}
        {isKeptAwake ? 'kept awake' : 'may sleep'}.
      </p>
    </>
  );
}
