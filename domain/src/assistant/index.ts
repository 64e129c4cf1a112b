export * from './chat';
export * from './itineraryProposal';
