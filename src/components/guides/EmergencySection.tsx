import type { CityGuide, EmergencyNumber } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Accordion, Icon, showToast, Text, Touchable } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';

import { GuideParagraph } from './GuideParagraph';

/** A lone number comes first, so that a narrow screen never truncates it. */
function summarizeNumbers(numbers: EmergencyNumber[]): string {
  if (numbers.length === 1) return `${numbers[0].number} · ${numbers[0].label}`;
  return numbers.map(({ label, number }) => `${label} ${number}`).join(' · ');
}

export function EmergencySection({ guide }: { guide: CityGuide }): ReactElement {
  const { sharing } = useDependencies().device;
  const { emergencyNumbers, emergencyNotice, sections } = guide;

  function callNumber(number: string): void {
    sharing
      .openUrl(`tel:${number}`)
      .catch(() => showToast(`This device can't make calls. Dial ${number} on a phone.`));
  }

  return (
    <Accordion
      title="Emergency"
      icon="call"
      accent="danger"
      preview={summarizeNumbers(emergencyNumbers) || sections.emergency}
    >
      <View className="gap-2">
        {emergencyNumbers.map(({ label, number }) => (
          <Touchable
            key={label}
            aria-label={`Call ${number}, ${label}`}
            className="min-h-[52px] flex-row items-center gap-3 rounded-xl bg-danger-tint px-3.5 py-2"
            onPress={() => callNumber(number)}
          >
            <Text weight="semibold" className="flex-1">
              {label}
            </Text>
            <Text variant="section" tone="danger">
              {number}
            </Text>
            <Icon name="call" tone="danger" />
          </Touchable>
        ))}
      </View>
      {emergencyNotice && <GuideParagraph text={emergencyNotice} />}
    </Accordion>
  );
}
