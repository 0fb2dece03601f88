import { Linking } from 'react-native';

import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';

export function AboutCard() {
  const { appVersion, privacyPolicyUrl } = useServices();
  const { runAction: openPrivacyPolicy } = useAsyncAction(() =>
    Linking.openURL(privacyPolicyUrl),
  );

  return (
    <Card>
      <AppText variant="row">{`Certleaf ${appVersion}`}</AppText>
      <AppText tone="muted">
        Certleaf helps you monitor and troubleshoot certificates. It doesn’t
        replace a certificate authority, your server configuration or production
        monitoring.
      </AppText>
      <AppText tone="muted">
        Checks run from the cloud, so only publicly reachable hosts can be
        checked. There is no account, and there are no ads.
      </AppText>
      <TextLink label="Privacy policy" onPress={openPrivacyPolicy} />
    </Card>
  );
}
