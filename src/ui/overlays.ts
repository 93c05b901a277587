import { createContext, useContext, type ReactNode } from 'react';

export interface OverlayOptions {
  /** "bottom" is a sheet, and "left" the side menu. */
  edge?: 'bottom' | 'left';
  /** False keeps a tap outside and the back button from closing it, as during work that has its own Cancel. */
  isDismissible?: boolean;
}

/** Shows one overlay at a time, above every screen. */
export interface Overlays {
  /**
   * Replaces the current overlay, and resolves when this one is gone. The
   * content renders outside the screen, so it gets navigation through props.
   */
  openOverlay(content: ReactNode, options?: OverlayOptions): Promise<void>;
  /** Resolves when the overlay is gone. */
  closeOverlay(): Promise<void>;
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) {
    throw new Error('useOverlays must be called inside OverlayHost');
  }
  return overlays;
}
