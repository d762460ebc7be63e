import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EnterCodeScreen } from '../features/accounts/EnterCodeScreen';
import { RequestCodeScreen } from '../features/accounts/RequestCodeScreen';
import { ResetPasswordScreen } from '../features/accounts/ResetPasswordScreen';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { SignUpScreen } from '../features/accounts/SignUpScreen';
import { WelcomeScreen } from '../features/accounts/WelcomeScreen';
import { AnnouncementScreen } from '../features/announcements/AnnouncementScreen';
import { AnnouncementsScreen } from '../features/announcements/AnnouncementsScreen';
import { EditAnnouncementScreen } from '../features/announcements/EditAnnouncementScreen';
import { ManageAnnouncementsScreen } from '../features/announcements/ManageAnnouncementsScreen';
import { NewAnnouncementScreen } from '../features/announcements/NewAnnouncementScreen';
import { ProposeTimesScreen } from '../features/arranging/ProposeTimesScreen';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { BehindScreen } from '../features/chasing/BehindScreen';
import { RemindersScreen } from '../features/chasing/RemindersScreen';
import { ClubChoiceScreen } from '../features/clubs/ClubChoiceScreen';
import { CreateClubScreen } from '../features/clubs/CreateClubScreen';
import { EditClubScreen } from '../features/clubs/EditClubScreen';
import { CompetitionScreen } from '../features/competitions/CompetitionScreen';
import { EditCompetitionScreen } from '../features/competitions/EditCompetitionScreen';
import { NewCompetitionScreen } from '../features/competitions/NewCompetitionScreen';
import { PhoneNumberScreen } from '../features/contacts/PhoneNumberScreen';
import { AddPlayersScreen } from '../features/entrants/AddPlayersScreen';
import { EntrantsScreen } from '../features/entrants/EntrantsScreen';
import { ChoosePartnerScreen } from '../features/entryRequests/ChoosePartnerScreen';
import { EntryRequestsScreen } from '../features/entryRequests/EntryRequestsScreen';
import { ExportScreen } from '../features/exports/ExportScreen';
import { MyFixturesScreen } from '../features/fixtures/MyFixturesScreen';
import { ImportScreen } from '../features/imports/ImportScreen';
import { RulesScreen } from '../features/houseRules/RulesScreen';
import { InvitesScreen } from '../features/invites/InvitesScreen';
import { JoinClubScreen } from '../features/invites/JoinClubScreen';
import { RungScreen } from '../features/ladders/RungScreen';
import { DisputesScreen } from '../features/matches/DisputesScreen';
import { MatchScreen } from '../features/matches/MatchScreen';
import { ApprovalsScreen } from '../features/members/ApprovalsScreen';
import { HandOverScreen } from '../features/members/HandOverScreen';
import { JoinPendingScreen } from '../features/members/JoinPendingScreen';
import { MembersScreen } from '../features/members/MembersScreen';
import { AttendanceScreen } from '../features/nights/AttendanceScreen';
import { NewNightScreen } from '../features/nights/NewNightScreen';
import { BoxWinnersScreen } from '../features/periods/BoxWinnersScreen';
import { PastPeriodsScreen } from '../features/periods/PastPeriodsScreen';
import { ClubPhotosScreen } from '../features/photos/ClubPhotosScreen';
import { ModerationScreen } from '../features/photos/ModerationScreen';
import { PrivacyScreen } from '../features/privacy/PrivacyScreen';
import { DeleteAccountScreen } from '../features/profile/DeleteAccountScreen';
import { PlayerScreen } from '../features/profile/PlayerScreen';
import { ScoreEntryScreen } from '../features/results/ScoreEntryScreen';
import { DevicesScreen } from '../features/sessions/DevicesScreen';
import { EditSponsorScreen } from '../features/sponsors/EditSponsorScreen';
import { NewSponsorScreen } from '../features/sponsors/NewSponsorScreen';
import { SponsorsScreen } from '../features/sponsors/SponsorsScreen';
import { SubscribeScreen } from '../features/subscription/SubscribeScreen';
import { WallLinkScreen } from '../features/wall/WallLinkScreen';
import { PRESENTATION } from './Coverable';
import { screenLayout } from './screenLayout';
import { StackLayout } from './StackLayout';
import { Tabs } from './Tabs';
import { during, useHasAdminTools, useIsAdmin } from './useStage';

/** Every screen. The first one that a stage allows is where that stage starts. */
export const RootStack = createNativeStackNavigator({
  layout: (props) => <StackLayout {...props} />,
  screenLayout,
  screenOptions: { headerShown: false, presentation: PRESENTATION },
  groups: {
    SignedOut: {
      if: during('signedOut'),
      screens: {
        Welcome: WelcomeScreen,
        SignUp: SignUpScreen,
        SignIn: SignInScreen,
        RequestCode: RequestCodeScreen,
        EnterCode: EnterCodeScreen,
        ResetPassword: ResetPasswordScreen,
      },
    },
    NoClub: { if: during('noClub'), screens: { ClubChoice: ClubChoiceScreen } },
    Applying: { if: during('applying'), screens: { JoinPending: JoinPendingScreen } },
    Unsubscribed: { if: during('unsubscribed'), screens: { Subscribe: SubscribeScreen } },
    InClub: {
      if: during('inClub'),
      screens: {
        Tabs,
        Announcement: AnnouncementScreen,
        Announcements: AnnouncementsScreen,
        BoxWinners: BoxWinnersScreen,
        ChoosePartner: ChoosePartnerScreen,
        ClubPhotos: ClubPhotosScreen,
        Competition: CompetitionScreen,
        Match: MatchScreen,
        MyFixtures: MyFixturesScreen,
        Rules: RulesScreen,
        PastPeriods: PastPeriodsScreen,
        Rung: RungScreen,
        PhoneNumber: PhoneNumberScreen,
        Player: PlayerScreen,
        ProposeTimes: ProposeTimesScreen,
        ScoreEntry: ScoreEntryScreen,
      },
    },
    AdminTools: {
      if: useHasAdminTools,
      screens: {
        AddPlayers: AddPlayersScreen,
        Approvals: ApprovalsScreen,
        Behind: BehindScreen,
        Attendance: AttendanceScreen,
        Disputes: DisputesScreen,
        EditAnnouncement: EditAnnouncementScreen,
        EditClub: EditClubScreen,
        EditCompetition: EditCompetitionScreen,
        Entrants: EntrantsScreen,
        EntryRequests: EntryRequestsScreen,
        EditSponsor: EditSponsorScreen,
        Import: ImportScreen,
        Invites: InvitesScreen,
        ManageAnnouncements: ManageAnnouncementsScreen,
        NewAnnouncement: NewAnnouncementScreen,
        Members: MembersScreen,
        NewCompetition: NewCompetitionScreen,
        NewNight: NewNightScreen,
        NewSponsor: NewSponsorScreen,
        PhotoModeration: ModerationScreen,
        Sponsors: SponsorsScreen,
        Subscription: SubscribeScreen,
        WallLink: WallLinkScreen,
      },
    },
    AnyAdmin: { if: useIsAdmin, screens: { Export: ExportScreen } },
    SignedIn: {
      if: during('noClub', 'applying', 'unsubscribed', 'inClub'),
      screens: {
        Calendar: CalendarScreen,
        CreateClub: CreateClubScreen,
        Devices: DevicesScreen,
        HandOver: HandOverScreen,
        JoinClub: { screen: JoinClubScreen, linking: 'join/:code?' },
        Reminders: { screen: RemindersScreen, linking: 'reminders' },
      },
    },
    // The stores are given these addresses.
    Public: {
      screens: {
        DeleteAccount: { screen: DeleteAccountScreen, linking: 'delete-account' },
        Privacy: { screen: PrivacyScreen, linking: 'privacy' },
      },
    },
  },
});

export type Screens = StaticParamList<typeof RootStack>;

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it merges with the library's
  interface RootNavigator extends RootStackType {}
}
