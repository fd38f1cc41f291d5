import { type ReactElement, useState } from 'react';

export interface Overlay {
  /** The open sheet or dialog. The owner must render it, so it closes when the owner unmounts. */
  overlayElement: ReactElement | null;
  showOverlay: (element: ReactElement) => void;
  closeOverlay: () => void;
}

export function useOverlay(): Overlay {
  const [overlayElement, setOverlayElement] = useState<ReactElement | null>(null);
  return {
    overlayElement,
    showOverlay: setOverlayElement,
    closeOverlay: () => setOverlayElement(null),
  };
}
