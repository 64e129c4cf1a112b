import type { ReactElement } from 'react';

import { DataSummaryCard, type DataSummaryRow } from '@/components/accountData/DataSummaryCard';
import { DeleteAccountButton } from '@/components/accountData/DeleteAccountButton';
import { FormIntroduction } from '@/components/accounts/FormIntroduction';
import { Card, FormScreen, ListRow, OfflineBanner, ScreenHeader } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';

const CONSEQUENCES: DataSummaryRow[] = [
  {
    icon: 'eye-off',
    accent: 'danger',
    title: 'Your profile disappears',
    subtitle: 'So do your insights, public trips and plan links, within a minute',
  },
  {
    icon: 'trash',
    accent: 'danger',
    title: 'Your data is erased',
    subtitle: 'Every trip, photo, plan and chat, within 30 days',
  },
  {
    icon: 'at',
    accent: 'danger',
    title: 'Your username is released',
    subtitle: 'Anyone will be able to take it',
  },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { username } = useCurrentUser();

  const header = (
    <>
      <ScreenHeader title="Delete account" />
      <OfflineBanner message="Connect to delete your account." />
    </>
  );
  const footer = (
    <DeleteAccountButton
      label="Delete my account"
      variant="danger"
      confirmationMessage={`Everything in @${username} will be erased. You can't get it back.`}
    />
  );

  return (
    <FormScreen header={header} footer={footer}>
      <FormIntroduction
        title="Leaving Wayleaf?"
        message={`Deleting @${username} can't be undone. Photos in your phone's own library stay as they are.`}
      />
      <DataSummaryCard rows={CONSEQUENCES} />
      <Card variant="tinted" isPadded={false}>
        <ListRow
          icon="archive"
          accent="primary"
          title="Download a copy first"
          subtitle="Keep your trips, photos and plans"
          className="py-1"
          onPress={() => navigation.navigate('ExportData')}
        />
      </Card>
    </FormScreen>
  );
}
