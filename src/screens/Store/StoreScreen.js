import { RecoveryCodeOffer } from '../../components/recovery/RecoveryCodeOffer.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { ListCard } from '../../components/ui/Card.js';
import { Screen } from '../../components/ui/Screen.js';
import { Skeleton } from '../../components/ui/Skeleton.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { ProCard } from './ProCard.js';
import { SlotPackRow } from './SlotPackRow.js';
import {
  OrderBanners,
  ReasonBanner,
  UnavailableBanner,
} from './StoreBanners.js';
import { useContinueAfterPurchase } from './useContinueAfterPurchase.js';
import { useStoreListings } from './useStoreListings.js';
import { useStoreOffers } from './useStoreOffers.js';

export function StoreScreen({ route }) {
  const { reason, next } = route.params ?? {};
  const { isOnline } = useSyncStatus();
  const { listings, isLoading, reloadListings } = useStoreListings();
  const { offers, areOrdersLoading, activeProductId, acceptOffer } =
    useStoreOffers(listings);
  useContinueAfterPurchase(reason, next);

  const reasonBanner = reason && <ReasonBanner {...route.params} />;
  if (isLoading || areOrdersLoading) {
    return (
      <Screen>
        {reasonBanner}
        <Skeleton rowCount={offers.length} />
      </Screen>
    );
  }

  const checkout = { activeProductId, isOnline, acceptOffer };
  const isProFirst = reason === 'proRequired';
  const proCard = (
    <ProCard
      offer={offers.find(offer => offer.kind === 'pro')}
      checkout={checkout}
    />
  );

  return (
    <Screen>
      {reasonBanner}
      <SyncBanner message="Connect to buy or restore. What you own keeps working." />
      {isOnline && listings.length === 0 && (
        <UnavailableBanner onRetry={reloadListings} />
      )}
      <OrderBanners offers={offers} />
      {!reason && <RecoveryCodeOffer />}
      {isProFirst && proCard}
      <ListCard title="Slot packs · Yours for good, and they add up">
        {offers
          .filter(offer => offer.kind === 'slots')
          .map(offer => (
            <SlotPackRow
              key={offer.productId}
              offer={offer}
              checkout={checkout}
            />
          ))}
      </ListCard>
      {!isProFirst && proCard}
    </Screen>
  );
}
