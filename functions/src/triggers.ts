// The triggers of the collections that several areas depend on. One write costs one invocation.

import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import { runChangeHandlers } from './common/changeHandlers';
import { MEDIA_SECRETS } from './common/config';
import { FAN_OUT_TRIGGER_OPTIONS } from './common/triggerOptions';
import { updateInsightAuthorsOnChange } from './compose/updateInsightAuthors';
import { updateInsightVisitsOnChange } from './compose/updateInsightVisits';
import { removeReplacedAvatar } from './media/triggers';
import { updateInsightsOnSuspension } from './moderation/suspension';
import { unlinkPlanItemsOnInsightDelete } from './plans/unlinkPlanItems';
import { updateSearchEntryOnChange } from './search/searchEntries';
import { updateFeeds } from './social/publicationTriggers';
import { updateStatsOnChange } from './stats/updateStatsOnChange';
import { unassignPhotosOnTripDelete } from './trips/unassignPhotosOnTripDelete';

export const handleUserUpdate = onDocumentUpdated(
  { ...FAN_OUT_TRIGGER_OPTIONS, document: 'users/{uid}', secrets: MEDIA_SECRETS },
  ({ data }) =>
    runChangeHandlers(data, [
      updateInsightAuthorsOnChange,
      updateInsightsOnSuspension,
      removeReplacedAvatar,
    ]),
);

export const handleTripWrite = onDocumentWritten(
  { ...FAN_OUT_TRIGGER_OPTIONS, document: 'trips/{tripId}' },
  ({ data }) =>
    runChangeHandlers(data, [
      updateStatsOnChange,
      updateInsightVisitsOnChange,
      unassignPhotosOnTripDelete,
      (change) => updateFeeds('trip', change),
    ]),
);

export const handleInsightWrite = onDocumentWritten(
  { ...FAN_OUT_TRIGGER_OPTIONS, document: 'insights/{insightId}' },
  ({ data }) =>
    runChangeHandlers(data, [
      updateSearchEntryOnChange,
      unlinkPlanItemsOnInsightDelete,
      (change) => updateFeeds('insight', change),
    ]),
);
