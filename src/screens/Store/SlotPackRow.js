import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { OfferBadge } from './OfferBadge.js';
import { hasOfferButton, OfferButton } from './OfferButton.js';

export function SlotPackRow({ offer, checkout }) {
  const { slotTotal } = useEntitlements();
  const { slotsAdded, displayPrice } = offer;
  const isOwned = offer.state === 'owned';
  const hasButton = hasOfferButton(offer);

  return (
    <ListRow
      leading={<IconTile name="layers-plus" tone={isOwned ? 'ok' : 'link'} />}
      title={`+${slotsAdded} slots`}
      subtitle={
        isOwned
          ? `Part of your ${slotTotal} slots`
          : `${slotTotal + slotsAdded} in total`
      }
      badge={!hasButton && <OfferBadge offer={offer} />}
      trailing={
        hasButton && (
          <OfferButton
            offer={offer}
            checkout={checkout}
            label={displayPrice}
            accessibilityLabel={`Buy ${slotsAdded} slots for ${displayPrice}`}
            variant="secondary"
            isCompact
          />
        )
      }
    />
  );
}
