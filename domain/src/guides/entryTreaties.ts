interface EntryTreaty {
  countryCodes: string[];
  /** Completes "If you're a citizen of your home country, …". */
  rule: string;
}

const ENTRY_TREATIES: EntryTreaty[] = [
  {
    countryCodes: (
      'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK ' +
      'IS LI NO CH'
    ).split(' '),
    rule: 'free movement between the EU, the EEA and Switzerland lets you enter without a visa, with a valid passport or national identity card.',
  },
  {
    countryCodes: ['AE', 'BH', 'KW', 'OM', 'QA', 'SA'],
    rule: "the Gulf Cooperation Council's Economic Agreement lets you enter without a visa.",
  },
  {
    countryCodes: ['AR', 'BO', 'BR', 'CL', 'CO', 'EC', 'PE', 'PY', 'UY'],
    rule: "Mercosur's agreement on travel documents lets you enter with a valid national identity card.",
  },
];

/**
 * The entry rule that a treaty fixes between two countries, or null: every other rule can change
 * without notice. The statement is conditional because a home country is not a citizenship.
 */
export function getEntryTreatyStatement(
  homeCountryCode: string,
  destinationCountryCode: string,
): string | null {
  if (homeCountryCode === destinationCountryCode) return null;
  const treaty = ENTRY_TREATIES.find(
    ({ countryCodes }) =>
      countryCodes.includes(homeCountryCode) && countryCodes.includes(destinationCountryCode),
  );
  if (!treaty) return null;
  return `If you're a citizen of your home country, ${treaty.rule}`;
}
