import { Button } from '../../components/ui/Button.js';
import { formatProducts } from '../../domain/purchases/purchaseText.js';

export function hasOfferButton({ state }) {
  return state === 'available' || state === 'paid';
}

/** checkout is {activeProductId, isOnline, acceptOffer}. */
export function OfferButton({ offer, checkout, ...buttonProps }) {
  const { activeProductId, isOnline, acceptOffer } = checkout;
  const isActive = activeProductId === offer.productId;
  const paidLabels = {
    label: 'Finish',
    accessibilityLabel: `Finish buying ${formatProducts([offer.productId])}`,
  };

  return (
    <Button
      {...buttonProps}
      {...(offer.state === 'paid' && paidLabels)}
      isLoading={isActive}
      disabled={!isActive && (!isOnline || activeProductId !== null)}
      onPress={() => acceptOffer(offer)}
    />
  );
}
