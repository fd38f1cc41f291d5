import type { ReactElement } from 'react';

import type { PdfViewProps } from '../../src/platform';

export function BrowserPdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <iframe title="PDF" src={`${uri}#toolbar=0`} onError={onError} style={{ flex: 1, border: 0 }} />
  );
}
