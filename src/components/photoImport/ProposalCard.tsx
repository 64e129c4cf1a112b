import { useNavigation } from '@react-navigation/native';
import {
  canSplitAtHome,
  findAdjoiningTrip,
  getDestinationTrip,
  getPhotoDateRange,
  getProposalTitle,
  isLocalTrip,
  listPhotoCountryCodes,
  type ImportDraft,
  type ProposalSettings,
  type TripProposal,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RenameTripSheet } from '@/components/trips/RenameTripSheet';
import {
  ActionSheet,
  Badge,
  Button,
  Card,
  Icon,
  IconButton,
  ListRow,
  SwitchRow,
  Text,
  Touchable,
} from '@/components/ui';
import { useAppDispatch } from '@/hooks/common/useAppStore';
import { importDraftActions } from '@/store/importDraftSlice';

import { formatProposalCities, formatTripDetails } from './importText';
import { PhotoStrip } from './PhotoStrip';

interface ProposalCardProps {
  draft: ImportDraft;
  proposal: TripProposal;
}

export function ProposalCard({ draft, proposal }: ProposalCardProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const { id, photos } = proposal;
  const destinationTrip = getDestinationTrip(draft, proposal);
  const adjoiningTrip = draft.targetTrip ? null : findAdjoiningTrip(photos, draft.existingTrips);
  const title = destinationTrip?.title ?? getProposalTitle(proposal);
  const cityNames = formatProposalCities(photos, title);
  const isLocal = !destinationTrip && isLocalTrip(photos, draft.homeCountry);

  const updateTrip = (settings: ProposalSettings): void =>
    void dispatch(importDraftActions.updateTrip({ id, ...settings }));
  const openPhotos = (): void => navigation.navigate('ProposalPhotos', { proposalId: id });

  function renameTrip(customTitle: string): void {
    updateTrip({ customTitle });
    setOpenSheet(null);
  }

  if (proposal.isDropped) {
    return (
      <Card variant="filled" isPadded={false}>
        <ListRow
          title={title}
          subtitle="Dropped from this import"
          trailing={
            <Button
              label="Undo"
              aria-label={`Keep ${title}`}
              variant="text"
              size="medium"
              onPress={() => updateTrip({ isDropped: false })}
            />
          }
        />
      </Card>
    );
  }

  return (
    <Card isPadded={false} className="px-4 pb-1.5 pt-1.5">
      <View className="flex-row items-center gap-2">
        {destinationTrip ? (
          <Text variant="cardTitle" numberOfLines={2} className="shrink py-2">
            {title}
          </Text>
        ) : (
          <Touchable
            aria-label={`Rename ${title}`}
            onPress={() => setOpenSheet('rename')}
            className="min-h-11 shrink flex-row items-center gap-2 py-2"
          >
            <Text variant="cardTitle" numberOfLines={2} className="shrink">
              {title}
            </Text>
            <Icon name="pencil" size={16} tone="muted" />
          </Touchable>
        )}
        {isLocal && (
          <View>
            <Badge label="Local" icon="home" accent="neutral" />
          </View>
        )}
        {destinationTrip && (
          <View>
            <Badge label="Saved trip" accent="primary" />
          </View>
        )}
        <View className="-mr-2.5 ml-auto">
          <IconButton
            icon="ellipsis-horizontal"
            tone="muted"
            label={`Options for ${title}`}
            onPress={() => setOpenSheet('menu')}
          />
        </View>
      </View>
      <Touchable
        aria-label={`Photos of ${title}`}
        onPress={openPhotos}
        className="-mt-1.5 gap-3 pb-1.5"
      >
        <View className="gap-0.5">
          {cityNames && (
            <Text variant="secondary" tone="body" numberOfLines={2}>
              {cityNames}
            </Text>
          )}
          <Text variant="secondary" tone="muted">
            {formatTripDetails(
              listPhotoCountryCodes(photos),
              getPhotoDateRange(photos),
              photos.length,
            )}
          </Text>
        </View>
        <PhotoStrip uris={photos.map(({ uri }) => uri)} />
      </Touchable>
      {!draft.targetTrip && canSplitAtHome(proposal, draft.homeCountry) && (
        <Button
          label="Split where you were home"
          icon="home-outline"
          variant="tinted"
          size="medium"
          className="mt-1.5"
          onPress={() => dispatch(importDraftActions.splitTripAtHome(id))}
        />
      )}
      {adjoiningTrip && (
        <SwitchRow
          icon="albums-outline"
          label={`Add to ${adjoiningTrip.title}`}
          value={!proposal.isSeparate}
          onValueChange={(isAdded) => updateTrip({ isSeparate: !isAdded })}
        />
      )}
      {destinationTrip ? (
        <Text variant="caption" tone="muted" className="pb-2.5 pt-1">
          {destinationTrip.visibility === 'public'
            ? 'That trip is public, so others will see these photos.'
            : 'That trip is private, so only you will see these photos.'}
        </Text>
      ) : (
        <SwitchRow
          icon={proposal.isPublic ? 'earth' : 'lock-closed-outline'}
          label="Public trip"
          aria-label={`Public trip: ${title}`}
          value={proposal.isPublic}
          onValueChange={(isPublic) => updateTrip({ isPublic })}
        />
      )}

      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={title}
        actions={[
          {
            label: 'Edit photos',
            icon: 'images-outline',
            description: 'Correct a city, or leave photos out',
            onPress: openPhotos,
          },
          ...(photos.length > 1 && !draft.targetTrip
            ? [
                {
                  label: 'Split trip',
                  icon: 'cut-outline' as const,
                  description: 'Choose the photo that starts the next trip',
                  onPress: () =>
                    navigation.navigate('ProposalPhotos', { proposalId: id, isSplitting: true }),
                },
              ]
            : []),
          {
            label: 'Drop trip',
            icon: 'close-circle-outline',
            description: 'The photos stay on your phone',
            isDestructive: true,
            onPress: () => updateTrip({ isDropped: true }),
          },
        ]}
      />
      {openSheet === 'rename' && (
        <RenameTripSheet title={title} onSubmit={renameTrip} onClose={() => setOpenSheet(null)} />
      )}
    </Card>
  );
}
