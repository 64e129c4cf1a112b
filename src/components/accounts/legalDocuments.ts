export type LegalDocumentId = 'privacy' | 'terms' | 'credits';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy notice',
  summary:
    'Wayleaf is free. We sell no personal data, show no ads and take no payment for ranking.',
  sections: [
    {
      heading: 'What we keep',
      text: 'Your email address, your profile, and what you add: trips, photos, insights, plans, follows, reports and questions to the assistant.',
    },
    {
      heading: 'Your photos and location',
      text: "Wayleaf reads a photo's date and place on your phone. Uploaded copies carry no location, and the place we store is rounded to about a kilometer. Your current location is used only to show what's near you.",
    },
    {
      heading: 'What other travelers see',
      text: 'Your username, photo, bio, home country, interests, follows, insights and public trips. Trips and plans are private until you share them. Your email address is never shown.',
    },
    {
      heading: 'Who handles it for us',
      text: 'Google Firebase runs sign-in and the database, and Google Maps draws the maps. Our storage and email providers hold your photos and deliver sign-in codes. Nothing goes to an analytics service or an outside AI.',
    },
    {
      heading: 'On this phone',
      text: 'A copy of your profile, trips, plans and saved guides stays here so that they work offline. Signing out erases it.',
    },
    {
      heading: 'Your choices',
      text: 'In Settings you can export everything or delete your account. After deletion your profile disappears at once, and all your records and media are erased within 30 days.',
    },
  ],
};

const COMMUNITY_TERMS: LegalDocument = {
  title: 'Community terms',
  summary: "Share what you've really seen, and treat people and places with respect.",
  sections: [
    {
      heading: 'Be honest',
      text: "Write from your own experience. No ads, spam, paid reviews or pretending to be someone you're not.",
    },
    {
      heading: 'Be kind',
      text: "We don't tolerate harassment, hate, threats, sexual or violent content, anything illegal, or other people's private details.",
    },
    {
      heading: 'Your content stays yours',
      text: 'Post only what you have the right to share. You allow Wayleaf to store it and show it to the people you choose, until you delete it.',
    },
    {
      heading: 'Reporting and blocking',
      text: 'You can report any insight, trip or traveler, and block anyone. Moderators hide content that breaks these terms and suspend the accounts behind it.',
    },
    {
      heading: 'Check before you go',
      text: 'Guides, exchange rates and answers can be out of date. Confirm entry rules and emergency numbers with official sources.',
    },
  ],
};

const DATA_CREDITS: LegalDocument = {
  title: 'Data credits',
  summary: 'Wayleaf is built on open data and the work of the people who keep it.',
  sections: [
    {
      heading: 'GeoNames',
      text: 'City names and positions come from geonames.org, filtered and reformatted, under CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
    },
    {
      heading: 'Natural Earth',
      text: 'Country shapes and coastlines come from naturalearthdata.com, in the public domain.',
    },
    {
      heading: 'Android Open Source Project',
      text: 'Emergency numbers come from its emergency number database, under the Apache License 2.0.',
    },
    {
      heading: 'Exchange rates',
      text: "Rates come from Fawaz Ahmed's Currency API, under CC0. Each guide shows the date of its rate.",
    },
    {
      heading: 'Inter',
      text: 'The typeface is by Rasmus Andersson, under the SIL Open Font License 1.1.',
    },
    { heading: 'Ionicons', text: 'The icons are by Ionic, under the MIT License.' },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalDocument> = {
  privacy: PRIVACY_NOTICE,
  terms: COMMUNITY_TERMS,
  credits: DATA_CREDITS,
};
