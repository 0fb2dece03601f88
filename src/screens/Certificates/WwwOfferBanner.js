import { useWwwOffer } from '../../hooks/data/useWwwOffer.js';
import { Banner } from '../../components/ui/Banner.js';
import { WatchLink } from '../../components/certificates/WatchLink.js';
import { formatShortEndpoint } from '@certleaf/domain';

export function WwwOfferBanner() {
  const { offer, dismissOffer } = useWwwOffer();
  if (offer === null) {
    return null;
  }
  const { certificateView, endpoint } = offer;
  return (
    <Banner
      icon="web-plus"
      title={`Also watch ${formatShortEndpoint(endpoint)}?`}
      message="The certificate you added names it too, but it can break on its own."
      onDismiss={dismissOffer}
    >
      <WatchLink endpoint={endpoint} tags={certificateView.tags} />
    </Banner>
  );
}
