import './page.css';

import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';

import { DevicePanel } from './DevicePanel';
import { DirectorySheet } from './DirectorySheet';
import { ProviderPanel } from './ProviderPanel';
import { SignInSheet } from './SignInSheet';
import { sheetStore } from '../browser/system-sheets';

/** Shows the app at phone size beside the dev panel. A narrow window shows only the app. */
export function DevPage({ children }: PropsWithChildren): ReactElement {
  const { sheet } = useStore(sheetStore);
  return (
    <div className="dev-page">
      <main className="dev-phone">
        {children}
        {sheet?.type === 'sign-in' && <SignInSheet url={sheet.url} onClose={sheet.onClose} />}
        {sheet?.type === 'directory' && <DirectorySheet onClose={sheet.onClose} />}
      </main>
      <aside className="dev-panel" aria-label="Dev panel">
        <DevicePanel />
        <ProviderPanel />
      </aside>
    </div>
  );
}
