import { useNavigation } from '@react-navigation/native';

import {
  dismissRecoveryCodeOffer,
  OFFER_ANSWERED_KEY,
} from '../../application/recovery/recoveryCode.js';
import { useCachedValue } from '../../hooks/data/useCachedValue.js';
import { useInstallation } from '../../hooks/data/useInstallation.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/Banner.js';

/** Shown from the first purchase until it is accepted or dismissed. */
export function RecoveryCodeOffer() {
  const services = useServices();
  const navigation = useNavigation();
  const installation = useInstallation();
  const isAnswered = useCachedValue(OFFER_ANSWERED_KEY);
  const isDue =
    installation?.ownedProductIds.length > 0 &&
    installation.recoveryCodeCreatedAt === null;
  if (isAnswered || !isDue) {
    return null;
  }

  function acceptOffer() {
    navigation.navigate('RecoveryCode');
    dismissRecoveryCodeOffer(services);
  }

  return (
    <Banner
      icon="key-variant"
      title="In case you lose this phone"
      message="A recovery code brings your whole setup back on a new one."
      actionLabel="Get a recovery code"
      onAction={acceptOffer}
      onDismiss={() => dismissRecoveryCodeOffer(services)}
    />
  );
}
