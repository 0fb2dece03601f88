import { formatCount } from '@certleaf/domain';

import { clearApprovalRequests } from '../../application/purchases/approvalRequests.js';
import { Banner } from '../../components/ui/Banner.js';
import { formatProducts } from '../../domain/purchases/purchaseText.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useServices } from '../../hooks/useServices.js';

/** Says why the Store opened. */
export function ReasonBanner({ reason, host, overLimitCount = 1 }) {
  const { slotTotal, freeSlotCount } = useEntitlements();

  if (reason === 'proRequired') {
    return (
      <Banner
        tone="pro"
        icon="lock-outline"
        title="This is part of PRO"
        message="Unlock it once and carry on where you were."
      />
    );
  }
  return (
    <Banner
      title={
        freeSlotCount > 0
          ? `Only ${formatCount(freeSlotCount, 'slot is', 'slots are')} free`
          : `All ${slotTotal} slots are in use`
      }
      message={`Add slots to watch ${host ?? formatCount(overLimitCount, 'more domain')}.`}
    />
  );
}

export function UnavailableBanner({ onRetry }) {
  return (
    <Banner
      tone="warning"
      icon="store-alert-outline"
      title="The store isn’t available"
      message="Check that this phone is signed in to its app store and allows purchases."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}

/** Explains the orders that have started and are not delivered yet. */
export function OrderBanners({ offers }) {
  const services = useServices();
  const formatOffers = (...states) =>
    formatProducts(
      offers
        .filter(offer => states.includes(offer.state))
        .map(offer => offer.productId),
    );
  const paidProducts = formatOffers('paid');
  const pendingProducts = formatOffers('pending', 'requested');
  const hasRequest = offers.some(offer => offer.state === 'requested');

  return (
    <>
      {paidProducts ? (
        <Banner
          tone="warning"
          icon="receipt-text-check-outline"
          title="Paid, but not confirmed yet"
          message={`Tap Finish to get ${paidProducts}. Certleaf also tries each time it opens. You won’t be charged again.`}
        />
      ) : null}
      {pendingProducts ? (
        <Banner
          tone="warning"
          icon="clock-outline"
          title="Waiting for approval"
          message={`You’ll get ${pendingProducts} as soon as the store confirms the payment. You can leave this screen.`}
          actionLabel={hasRequest ? 'It was declined' : null}
          onAction={() => clearApprovalRequests(services)}
        />
      ) : null}
    </>
  );
}
