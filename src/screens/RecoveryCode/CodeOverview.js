import { useState } from 'react';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Button } from '../../components/ui/Button.js';
import { ListCard } from '../../components/ui/Card.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { StatusHeader } from '../../components/ui/StatusHeader.js';
import { formatDate } from '../../domain/format.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

const STEPS = [
  {
    icon: 'shield-key-outline',
    title: 'Keep it off this phone',
    subtitle: 'In a password manager, or on paper',
  },
  {
    icon: 'cellphone-arrow-down',
    title: 'Enter it on your next phone',
    subtitle: 'Android or iPhone, with no account',
  },
  {
    icon: 'check-all',
    title: 'Everything moves there',
    subtitle:
      'Certificates, alerts, settings, email addresses, webhooks and purchases',
  },
];

/** createdAt is the time of the current code, or null without one. */
export function CodeOverview({ createdAt, isCreating, onCreate }) {
  const { isOnline } = useSyncStatus();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const hasCode = createdAt !== null;

  function replaceCode() {
    setIsDialogVisible(false);
    onCreate();
  }

  const createButton = (
    <Button
      label={hasCode ? 'Create a new code' : 'Create recovery code'}
      variant={hasCode ? 'secondary' : 'primary'}
      isLoading={isCreating}
      disabled={!isOnline}
      onPress={hasCode ? () => setIsDialogVisible(true) : onCreate}
    />
  );

  return (
    <Screen footer={createButton}>
      <SyncBanner message="Connect to create a code." />
      {hasCode ? (
        <StatusHeader
          icon="key-variant"
          tone="ok"
          ratio={1}
          title={`Created on ${formatDate(createdAt)}`}
          message="Certleaf can’t show your code again. Create a new one if you don’t have it, or if someone else has seen it."
        />
      ) : (
        <StatusHeader
          icon="key-variant"
          tone="link"
          ratio={0}
          title="In case you lose this phone"
          message="Certleaf has no accounts. A recovery code is how a new phone finds your setup."
        />
      )}
      <ListCard>
        {STEPS.map(({ icon, ...texts }) => (
          <ListRow
            key={icon}
            leading={<IconTile name={icon} tone="link" />}
            {...texts}
          />
        ))}
      </ListCard>
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Replace your code?"
        message="The one you have now stops working."
        confirmLabel="Replace"
        onConfirm={replaceCode}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
