import type { AccountTables } from '../features/accounts/tables.ts';
import type { AnnouncementTables } from '../features/announcements/tables.ts';
import type { CalendarTables } from '../features/calendar/tables.ts';
import type { ChasingTables } from '../features/chasing/tables.ts';
import type { ClubTables } from '../features/clubs/tables.ts';
import type { CompetitionTables } from '../features/competitions/tables.ts';
import type { ContactTables } from '../features/contacts/tables.ts';
import type { EntrantTables } from '../features/entrants/tables.ts';
import type { EntryRequestTables } from '../features/entryRequests/tables.ts';
import type { InviteTables } from '../features/invites/tables.ts';
import type { LadderTables } from '../features/ladders/tables.ts';
import type { MatchTables } from '../features/matches/tables.ts';
import type { MemberTables } from '../features/members/tables.ts';
import type { NightTables } from '../features/nights/tables.ts';
import type { NotificationTables } from '../features/notifications/tables.ts';
import type { PeriodTables } from '../features/periods/tables.ts';
import type { PhotoTables } from '../features/photos/tables.ts';
import type { RatingTables } from '../features/ratings/tables.ts';
import type { SponsorTables } from '../features/sponsors/tables.ts';
import type { SubscriptionTables } from '../features/subscription/tables.ts';
import type { WallTables } from '../features/wall/tables.ts';

export interface Tables
  extends
    AccountTables,
    AnnouncementTables,
    CalendarTables,
    ChasingTables,
    ClubTables,
    CompetitionTables,
    ContactTables,
    EntrantTables,
    EntryRequestTables,
    InviteTables,
    LadderTables,
    MatchTables,
    MemberTables,
    NightTables,
    NotificationTables,
    PeriodTables,
    PhotoTables,
    RatingTables,
    SponsorTables,
    SubscriptionTables,
    WallTables {}
