import { getCountryFlag, getCountryName, type Profile } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { CountryPickerSheet } from '@/components/geo/CountryPickerSheet';
import { SelectField, Text } from '@/components/ui';

export function HomeCountryField({ control }: { control: Control<Profile> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'homeCountry' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countryCode = field.value;
  return (
    <>
      <SelectField
        label="Home country"
        placeholder="Choose your country"
        value={countryCode && getCountryName(countryCode)}
        leading={!!countryCode && <Text variant="cardTitle">{getCountryFlag(countryCode)}</Text>}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <CountryPickerSheet
        title="Home country"
        isOpen={isPickerOpen}
        selectedCode={countryCode}
        onSelect={field.onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
