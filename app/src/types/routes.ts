import type {Passage} from '@bidfinder/core/documents/passages';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type SetupRoutes = {
  Onboarding: undefined;
  SignIn: undefined;
};

export type TabRoutes = {
  Bids: undefined;
  Registration: undefined;
  Coach: undefined;
  Schedule: undefined;
  Settings: undefined;
};

export const PRICE_TABS = ['Wages', 'Past awards', 'Worksheet'] as const;
export type PriceTab = (typeof PRICE_TABS)[number];

export type ContractorRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `passage` opens the documents there; `question` opens the Coach with it typed in. */
  Bid: {noticeId: string; passage?: Passage; question?: string};
  Scorecard: {noticeId: string};
  ScorecardHistory: {noticeId: string};
  Checklist: {noticeId: string};
  Price: {noticeId: string; tab: PriceTab};
  Awards: undefined;
  CoachHistory: undefined;
  CoachThread: {threadId: string};
  GuideEntry: {entryId: string};
  RegistrationStep: {stepNo: number};
  BookSlot: {slotId: string; startAt: string};
  Booking: {bookingId: string};
  Updates: undefined;
  Delivery: undefined;
  MailAddress: undefined;
  EditProfile: undefined;
  LinkEmail: undefined;
  About: undefined;
  Paywall: {reason: 'questions' | 'bookings' | 'settings'};
};

export type AdviserRoutes = {
  Console: undefined;
  NewSlot: undefined;
};

type AllRoutes = SetupRoutes & ContractorRoutes & AdviserRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}
