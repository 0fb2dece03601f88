import { describeFailureCause } from '../../domain/channels/failureCauses.js';
import { formatTimeAgo } from '../../domain/format.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { Banner } from '../ui/Banner.js';

export function ChannelFailureBanner({ failure }) {
  const { title, hint } = describeFailureCause(failure.cause);
  const timeAgo = formatTimeAgo(failure.at, useNowMs());

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={`The last message failed ${timeAgo}. ${hint}`}
    />
  );
}
