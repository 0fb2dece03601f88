import { formatCount } from '@certleaf/domain';

import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Screen } from '../../components/ui/Screen.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { CodeForm } from './CodeForm.js';
import { useTransferForm } from './useTransferForm.js';

function TransferProgress({ ratio }) {
  const title = 'Moving your setup';
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyState
        icon="cellphone-arrow-down"
        tone="link"
        ringRatio={ratio}
        title={title}
        message="You can leave this screen or close the app. The move finishes by itself."
      >
        <ProgressBar ratio={ratio} label="Moved so far" />
      </EmptyState>
    </Screen>
  );
}

function TransferResult({ hasMoved, onDone }) {
  const { usedSlotCount } = useEntitlements();
  const title = hasMoved ? 'Your setup is here' : 'This setup is already here';
  useAnnouncement(title);
  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <EmptyState
        icon="check"
        tone="ok"
        ringRatio={1}
        title={title}
        message={
          hasMoved
            ? `${formatCount(usedSlotCount, 'certificate')} and everything else moved to this phone. Keep your recovery code: it still works.`
            : 'The code belongs to this phone, so nothing has changed. Keep it for your next one.'
        }
      />
    </Screen>
  );
}

export function TransferScreen({ navigation }) {
  const form = useTransferForm();

  if (form.step === 'form') {
    return <CodeForm form={form} />;
  }
  if (form.step === 'progress') {
    return <TransferProgress ratio={form.ratio} />;
  }
  return (
    <TransferResult
      hasMoved={form.step === 'arrived'}
      onDone={() => navigation.popTo('Tabs', { screen: 'Certificates' })}
    />
  );
}
