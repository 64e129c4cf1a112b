import {
  formatCityAndCountry,
  formatDateRange,
  getPlanEndDate,
  suggestPlanName,
  toCitySummary,
  type CitySummary,
  type PlanDetails,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { CityPickerSheet } from '@/components/geo/CityPickerSheet';
import {
  Artwork,
  Banner,
  Button,
  ConfirmDialog,
  DateField,
  FormScreen,
  OfflineBanner,
  ScreenHeader,
  SelectField,
} from '@/components/ui';
import { usePlanForm } from '@/hooks/plans/usePlanForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';

import { PlanLengthField, PlanNameField } from './PlanFields';

interface PlanFormProps {
  title: string;
  submitLabel: string;
  initialDetails: Partial<PlanDetails>;
  isSaving: boolean;
  /** Call `allowLeaving` after a successful save, before navigating. */
  onSubmit: (details: PlanDetails, allowLeaving: () => void) => void;
}

export function PlanForm({
  title,
  submitLabel,
  initialDetails,
  isSaving,
  onSubmit,
}: PlanFormProps): ReactElement {
  const { control, formState, getValues, handleSubmit, setValue } = usePlanForm(initialDetails);
  const { discardDialogProps, allowLeaving } = useDiscardGuard(formState.isDirty);
  const { field: cityField, fieldState: cityState } = useController({ control, name: 'city' });
  const { field: dateField } = useController({ control, name: 'startDate' });
  const days = useWatch({ control, name: 'days' });
  const [isPickingCity, setIsPickingCity] = useState(false);
  const city: CitySummary | undefined = cityField.value;
  const startDate = dateField.value;
  const endDate = getPlanEndDate({ startDate, days });
  const submitForm = handleSubmit((details) => onSubmit(details, allowLeaving));

  function selectCity(selectedCity: CitySummary): void {
    const name = getValues('name').trim();
    const isNameTyped = name !== '' && !(city && name === suggestPlanName(city));
    if (!isNameTyped) setValue('name', suggestPlanName(selectedCity), { shouldValidate: true });
    cityField.onChange(toCitySummary(selectedCity));
  }

  return (
    <FormScreen
      header={
        <ScreenHeader title={title} leading="close">
          <OfflineBanner message="Saving needs a connection." />
        </ScreenHeader>
      }
      footer={<Button label={submitLabel} isLoading={isSaving} onPress={() => void submitForm()} />}
    >
      <Artwork
        seed={city?.id ?? title}
        countryCode={city?.countryCode}
        className="aspect-[3] rounded-2xl"
      />
      <SelectField
        label="City"
        icon="location-outline"
        placeholder="Where are you going?"
        value={city && formatCityAndCountry(city)}
        error={cityState.error?.message}
        onPress={() => setIsPickingCity(true)}
      />
      <PlanNameField control={control} />
      <DateField
        label="Start date"
        placeholder="Not decided yet"
        value={startDate}
        onChange={dateField.onChange}
        onClear={() => dateField.onChange(null)}
      />
      <PlanLengthField control={control} />
      {startDate && endDate && (
        <Banner accent="primary" icon="calendar" title={formatDateRange(startDate, endDate)} />
      )}
      {days < (initialDetails.days ?? 0) && (
        <Banner icon="information-circle" message={`Stops after day ${days} move to “No day”.`} />
      )}
      <CityPickerSheet
        isOpen={isPickingCity}
        onClose={() => setIsPickingCity(false)}
        onSelect={selectCity}
      />
      <ConfirmDialog {...discardDialogProps} />
    </FormScreen>
  );
}
