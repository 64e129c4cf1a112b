import { groupBy, type EmergencyNumber } from '@wayleaf/domain';

import type { CountryFacts } from './contentSchemas';

const SERVICES = ['police', 'ambulance', 'fire'] as const;

type ServiceNumbers = Record<(typeof SERVICES)[number], string | null>;

const conjunctionList = new Intl.ListFormat('en-GB', { type: 'conjunction' });
const disjunctionList = new Intl.ListFormat('en-GB', { type: 'disjunction' });

const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function getMainNumbers({ emergency, verifiedEmergency }: CountryFacts): ServiceNumbers {
  return { ...emergency, ...verifiedEmergency };
}

/** Services that share a number share an entry. */
function groupServices(numbers: ServiceNumbers): EmergencyNumber[] {
  return [...groupBy(SERVICES, (service) => numbers[service])].flatMap(([number, services]) =>
    number ? [{ label: capitalizeText(conjunctionList.format(services)), number }] : [],
  );
}

/** A number that a verified one supersedes comes last, unless another service uses it. */
export function listEmergencyNumbers(facts: CountryFacts): EmergencyNumber[] {
  const { general } = facts.emergency;
  const mainEntries = [
    ...groupServices(getMainNumbers(facts)),
    ...(general ? [{ label: 'Any emergency', number: general }] : []),
  ];
  const backupEntries = groupServices(facts.emergency)
    .filter(({ number }) => !mainEntries.some((entry) => entry.number === number))
    .map(({ label, number }) => ({ label: `${label} (backup number)`, number }));
  return [...mainEntries, ...backupEntries];
}

export function describeMissingEmergencyNumbers(facts: CountryFacts): string | null {
  const missingServices = SERVICES.filter((service) => !getMainNumbers(facts)[service]);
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
