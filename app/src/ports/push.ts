/** `blocked` can be changed only in the phone's settings. */
export type PushPermission = 'unavailable' | 'askable' | 'granted' | 'blocked';

export interface Push {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system's prompt. */
  askPermission: () => Promise<PushPermission>;
  /** Needs the permission, and a connection. */
  getToken: () => Promise<string>;
  /** Stops notifications reaching this phone, until a token is next asked for. */
  dropToken: () => Promise<void>;
  /** Keeps new notifications from showing over the app. Returns what undoes that. */
  holdBackBanners: () => () => void;
  /** Reports each tapped notification's data once, starting with any that launched the app. */
  onTap: (listener: (data: unknown) => void) => () => void;
}
