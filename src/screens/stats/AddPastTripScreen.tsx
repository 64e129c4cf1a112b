import { zodResolver } from '@hookform/resolvers/zod';
import {
  createRouteName,
  pastTripFormSchema,
  toCalendarDate,
  TRIP_TITLE_MAX_LENGTH,
  type CalendarDate,
  type PastTripForm,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { RouteField } from '@/components/stats/RouteField';
import {
  Button,
  ConfirmDialog,
  DateField,
  FormScreen,
  FormTextField,
  OfflineBanner,
  ScreenHeader,
  SwitchRow,
} from '@/components/ui';
import { useAddPastTrip } from '@/hooks/stats/useAddPastTrip';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';

const EMPTY_FORM: PastTripForm = {
  title: '',
  manualRoute: { cities: [], startDate: '', endDate: '' },
  isPublic: false,
};

export function AddPastTripScreen({ navigation }: ScreenProps<'AddPastTrip'>): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(pastTripFormSchema),
    defaultValues: EMPTY_FORM,
  });
  const cities = useController({ control, name: 'manualRoute.cities' });
  const startDate = useController({ control, name: 'manualRoute.startDate' });
  const endDate = useController({ control, name: 'manualRoute.endDate' });
  const isPublic = useController({ control, name: 'isPublic' });
  const { discardDialogProps, allowLeaving } = useDiscardGuard(formState.isDirty);
  const saving = useAddPastTrip();
  const today = toCalendarDate(new Date());

  function openSavedTrip(): void {
    allowLeaving();
    navigation.replace('TripDetail', { tripId: saving.tripId });
  }
  const submitForm = handleSubmit((form) => saving.mutate(form, { onSuccess: openSavedTrip }));

  function changeStartDate(date: CalendarDate): void {
    startDate.field.onChange(date);
    // This also opens the last day's picker near the trip instead of today.
    if (endDate.field.value < date) endDate.field.onChange(date);
  }

  return (
    <FormScreen
      header={
        <ScreenHeader title="Add a past trip" leading="close">
          <OfflineBanner message="Connect to find cities and save." />
        </ScreenHeader>
      }
      footer={<Button label="Save trip" isLoading={saving.isPending} onPress={submitForm} />}
    >
      <RouteField
        cities={cities.field.value}
        onChange={cities.field.onChange}
        error={cities.fieldState.error?.message}
      />
      <DateField
        label="First day"
        value={startDate.field.value || null}
        maximumDate={today}
        error={startDate.fieldState.error?.message}
        onChange={changeStartDate}
      />
      <DateField
        label="Last day"
        value={endDate.field.value || null}
        minimumDate={startDate.field.value || undefined}
        maximumDate={today}
        error={endDate.fieldState.error?.message}
        onChange={endDate.field.onChange}
      />
      <FormTextField
        control={control}
        name="title"
        label="Trip name (optional)"
        placeholder={
          cities.field.value.length > 0
            ? createRouteName(cities.field.value)
            : 'Named after its cities'
        }
        characterLimit={TRIP_TITLE_MAX_LENGTH}
        returnKeyType="done"
      />
      <SwitchRow
        icon={isPublic.field.value ? 'earth-outline' : 'lock-closed-outline'}
        label="Public"
        description={
          isPublic.field.value
            ? 'Other travelers see this trip on your profile.'
            : 'Only you see this trip. It still counts in your own stats.'
        }
        value={isPublic.field.value}
        onValueChange={isPublic.field.onChange}
      />
      <ConfirmDialog {...discardDialogProps} />
    </FormScreen>
  );
}
