import type { ComponentType } from 'react';

export type CameraAccess = 'undetermined' | 'granted' | 'denied';

export interface ViewfinderProps {
  /** Called again and again, for as long as a QR code is in view. */
  onScan: (text: string) => void;
  /** The camera would not start. */
  onFailure: () => void;
}

export interface Camera {
  /** Never prompts. */
  getAccess: () => Promise<CameraAccess>;
  askForAccess: () => Promise<CameraAccess>;
  /** Fills its parent. The camera is on for as long as this is rendered. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
