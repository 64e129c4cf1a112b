import type { MissingField } from '@wayleaf/domain';

import type { ImportOrigin } from '@/hooks/photoImport/useStartImport';
import { CompletePhotosScreen } from '@/screens/photoImport/CompletePhotosScreen';
import { FindTripsScreen } from '@/screens/photoImport/FindTripsScreen';
import { ImportPhotosScreen } from '@/screens/photoImport/ImportPhotosScreen';
import { ProposalPhotosScreen } from '@/screens/photoImport/ProposalPhotosScreen';
import { ReviewImportScreen } from '@/screens/photoImport/ReviewImportScreen';

import type { RouteTable } from '../types';

export type PhotoImportParams = {
  ImportPhotos: { tripId?: string } | undefined;
  FindTrips: undefined;
  ReviewImport: { origin: ImportOrigin };
  CompletePhotos: { field: MissingField };
  ProposalPhotos: { proposalId: number; isSplitting?: boolean };
};

export const photoImportRoutes: RouteTable<PhotoImportParams> = {
  ImportPhotos: { screen: ImportPhotosScreen },
  FindTrips: { screen: FindTripsScreen },
  ReviewImport: { screen: ReviewImportScreen },
  CompletePhotos: { screen: CompletePhotosScreen },
  ProposalPhotos: { screen: ProposalPhotosScreen },
};
