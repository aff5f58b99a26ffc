import * as Linking from 'expo-linking';

import type { Links } from '@/adapters';

import { lifecycle } from './lifecycle';

/** Passes URLs on unparsed, because `Linking.parse` drops the fragment of a custom-scheme link. */
export const links: Links = {
  subscribe(listener) {
    function deliverUrl(url: string | null): void {
      if (url === null) return;
      Linking.clearInitialURL();
      listener(url);
    }

    const urlSubscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
    // Android emits no `url` event when a link creates the activity in a process that the
    // location task kept alive.
    const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
      if (isForeground) deliverUrl(Linking.getLinkingURL());
    });
    deliverUrl(Linking.getLinkingURL());

    return () => {
      urlSubscription.remove();
      unsubscribeFromLifecycle();
    };
  },
};
