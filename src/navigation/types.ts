import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountDataParams } from './routes/accountData';
import type { AccountsParams } from './routes/accounts';
import type { AssistantParams } from './routes/assistant';
import type { ComposeParams } from './routes/compose';
import type { DiscoverMapParams } from './routes/discoverMap';
import type { GuidesParams } from './routes/guides';
import type { InsightsParams } from './routes/insights';
import type { MediaParams } from './routes/media';
import type { ModerationParams } from './routes/moderation';
import type { PhotoImportParams } from './routes/photoImport';
import type { PlansParams } from './routes/plans';
import type { SocialParams } from './routes/social';
import type { StatsParams } from './routes/stats';
import type { TripsParams } from './routes/trips';

export type TabParams = {
  Discover: undefined;
  Guides: undefined;
  Plans: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountDataParams &
  AccountsParams &
  AssistantParams &
  ComposeParams &
  DiscoverMapParams &
  GuidesParams &
  InsightsParams &
  MediaParams &
  ModerationParams &
  PhotoImportParams &
  PlansParams &
  SocialParams &
  StatsParams &
  TripsParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export interface RouteDefinition<Props> {
  screen: ComponentType<Props>;
  /** The path of a link that opens the screen, such as `trips/:tripId`. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

/** One area's screens in the root stack. */
export type RouteTable<Params> = {
  [Name in keyof Params & keyof RootStackParams]: RouteDefinition<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merged into the library's interface.
    interface RootParamList extends RootStackParams {}
  }
}
