import {
  getDestinationTrip,
  listKeptProposals,
  type ImportDraft,
  type TripProposal,
} from '@wayleaf/domain';
import { Fragment, type ReactElement } from 'react';

import { Button, Card, SwitchRow } from '@/components/ui';
import { useAppDispatch } from '@/hooks/common/useAppStore';
import { importDraftActions } from '@/store/importDraftSlice';

import { ProposalCard } from './ProposalCard';

export function ProposalList({ draft }: { draft: ImportDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const keptProposals = listKeptProposals(draft);
  const newTrips = keptProposals.filter((proposal) => !getDestinationTrip(draft, proposal));

  function renderMergeButton(proposal: TripProposal): ReactElement | null {
    if (proposal.isDropped || proposal === keptProposals[0]) return null;
    const previous = keptProposals[keptProposals.indexOf(proposal) - 1];
    return (
      <Button
        label="Merge these trips"
        icon="git-merge-outline"
        variant="text"
        size="medium"
        className="-my-2.5 self-center"
        onPress={() => dispatch(importDraftActions.mergeTrips([previous.id, proposal.id]))}
      />
    );
  }

  return (
    <>
      {draft.proposals.map((proposal) => (
        <Fragment key={proposal.id}>
          {renderMergeButton(proposal)}
          <ProposalCard draft={draft} proposal={proposal} />
        </Fragment>
      ))}
      {newTrips.length > 1 && (
        <Card isPadded={false} className="px-4 py-2">
          <SwitchRow
            icon="earth"
            label="Make all trips public"
            description="Other travelers see public trips on your profile."
            value={newTrips.every(({ isPublic }) => isPublic)}
            onValueChange={(isPublic) => dispatch(importDraftActions.setAllPublic(isPublic))}
          />
        </Card>
      )}
    </>
  );
}
