export interface CalendarTables {
  /** The token is not hashed, so that its owner can add the same feed to a second calendar. */
  calendarFeeds: { userId: string; token: string };
}
