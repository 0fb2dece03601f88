import { useState } from 'react';

import { useChannelsQuery } from './useQueries.js';

/**
 * Returns a channel of the cached list, or null without a channelId. A removed
 * channel stays, so that its screen keeps its content while it closes.
 */
export function useChannel(channelId) {
  const { data } = useChannelsQuery({ isEnabled: false });
  const channel = data?.channels.find(({ id }) => id === channelId) ?? null;
  const [initialChannel] = useState(channel);

  return channel ?? initialChannel;
}
