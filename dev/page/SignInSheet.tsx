import { type ReactElement, useEffect } from 'react';

import { getStandInUrl } from '../stand-in-config';

interface Props {
  url: string;
  onClose: (returnUrl: string | null) => void;
}

/** Stands in for the phone's in-app browser. */
export function SignInSheet({ url, onClose }: Props): ReactElement {
  useEffect(() => {
    const handleMessage = ({ origin, data }: MessageEvent<string>): void => {
      if (origin === getStandInUrl()) onClose(data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onClose]);

  return (
    <div className="dev-sheet">
      <iframe title="Sign in" src={url} />
      <button onClick={() => onClose(null)}>Close browser</button>
    </div>
  );
}
