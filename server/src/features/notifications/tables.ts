export interface NotificationTables {
  /** Tied to a session, so that signing out stops that phone's notifications. */
  pushDevices: { token: string; sessionId: string };
}
