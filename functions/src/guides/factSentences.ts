import { groupBy, type EmergencyNumber } from '@wayleaf/domain';

import type { CountryFacts } from './contentSchemas';

const SERVICES = ['police', 'ambulance', 'fire'] as const;

const conjunctionList = new Intl.ListFormat('en-GB', { type: 'conjunction' });
const disjunctionList = new Intl.ListFormat('en-GB', { type: 'disjunction' });

const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Services that share a number share an entry. */
export function listEmergencyNumbers({ emergency }: CountryFacts): EmergencyNumber[] {
  const servicesByNumber = groupBy(SERVICES, (service) => emergency[service]);
  const numbers = [...servicesByNumber].flatMap(([number, services]) =>
    number ? [{ label: capitalizeText(conjunctionList.format(services)), number }] : [],
  );
  return emergency.general
    ? [...numbers, { label: 'Any emergency', number: emergency.general }]
    : numbers;
}

export function describeMissingEmergencyNumbers({ emergency }: CountryFacts): string | null {
  const missingServices = SERVICES.filter((service) => !emergency[service]);
  if (missingServices.length === 0) return null;
  const services = disjunctionList.format(missingServices);
  return `We have no confirmed ${services} number, so ask when you arrive.`;
}

export function describeEmergencyNumbers(facts: CountryFacts): string {
  const sentences = listEmergencyNumbers(facts).map(({ label, number }) => `${label}: ${number}.`);
  return [...sentences, describeMissingEmergencyNumbers(facts)].filter(Boolean).join(' ');
}

export function describeElectricity({ plugTypes, voltages }: CountryFacts): string {
  if (plugTypes.length === 0) return 'There is no public power grid.';
  const supply = disjunctionList.format(voltages.map((voltage) => `${voltage} V`));
  return `Sockets take type ${disjunctionList.format(plugTypes)} plugs, at ${supply}.`;
}

export function describeDrivingSide({ drivingSide }: CountryFacts): string {
  return drivingSide ? `Traffic drives on the ${drivingSide}.` : 'There is no road network.';
}

export function describeLanguages(languageNames: string[]): string {
  if (languageNames.length === 0) return 'There is no official language.';
  return `People here speak ${conjunctionList.format(languageNames)}.`;
}
