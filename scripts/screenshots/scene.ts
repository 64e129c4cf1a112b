import type { Preview } from '../../tests/support/preview';

/** The seeded traveler whose profile, trip and insight have long and non-Latin text. */
export const LONG_TEXT_LOGIN = { email: 'longtext@example.test' };

/** One screen in one state. Each file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene {
  /** Kebab-case; names the image file. */
  name: string;
  /** Defaults to the well-travelled login; null stays signed out. */
  login?: { email: string } | null;
  /** The route to open, as `navigate` takes it. */
  route?: [name: string, params?: object];
  /** Runs after the route has opened: waits for the content, opens a sheet, types text. */
  prepare?: (preview: Preview) => Promise<unknown>;
  /** Set on one scene of a screen that loads data, to add its loading, error and offline states. */
  hasNetworkStates?: boolean;
  /** Rendered before the sample community is seeded, and skipped with `--running`. */
  needsEmptyBackend?: boolean;
  /** Set when `prepare` ends in a state that would otherwise count as a problem. */
  expectedState?: 'loading' | 'error';
}
