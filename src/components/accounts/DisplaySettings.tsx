import type { ReactElement } from 'react';

import { Field, SegmentedControl } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';
import { useThemePreference } from '@/hooks/ui/useThemePreference';

import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometers' },
  { value: 'mi', label: 'Miles' },
] as const;

export function DisplaySettings(): ReactElement {
  const { preference, setPreference } = useThemePreference();
  const { distanceUnit, setDistanceUnit } = useDistanceUnit();
  return (
    <SettingsSection title="Display">
      <Field label="Theme" className="px-4 py-3">
        <SegmentedControl options={THEME_OPTIONS} value={preference} onChange={setPreference} />
      </Field>
      <Field label="Distances" className="px-4 py-3">
        <SegmentedControl options={UNIT_OPTIONS} value={distanceUnit} onChange={setDistanceUnit} />
      </Field>
    </SettingsSection>
  );
}
