import type { NetworkMonitor, Unsubscribe } from '@/adapters';
import type { Stores } from '@/stores/createStores';

/** Derives "offline" from request outcomes, since a jammed network still reports a connection. */
export interface Connection {
  /** Call when a request starts; call the result with whether the server replied. */
  trackRequest(): (hasReply: boolean) => void;
  /** Keeps the phone offline while positions fail, even if other requests succeed. */
  setPositionFailing(isFailing: boolean): void;
  subscribeToOutcomes(listener: (hasReply: boolean) => void): Unsubscribe;
  start(): Unsubscribe;
}

export function createConnection(network: NetworkMonitor, stores: Stores): Connection {
  const outcomeListeners = new Set<(hasReply: boolean) => void>();
  let startedRequestCount = 0;
  let newestRepliedIndex = 0;
  let isUnreachable = false;
  let isPositionFailing = false;

  function updateStore(hasRecovered: boolean): void {
    const current = stores.connection.getState();
    const isOffline = isUnreachable || isPositionFailing;
    if (isOffline === current.isOffline && !hasRecovered) return;
    stores.connection.setState({
      isOffline,
      recoveryCount: current.recoveryCount + (hasRecovered ? 1 : 0),
    });
  }

  function recordOutcome(requestIndex: number, hasReply: boolean): void {
    // A request from the outage can time out after a later one has succeeded.
    if (!hasReply && requestIndex < newestRepliedIndex) return;
    if (hasReply) newestRepliedIndex = Math.max(newestRepliedIndex, requestIndex);
    const hasRecovered = hasReply && isUnreachable;
    isUnreachable = !hasReply;
    updateStore(hasRecovered);
    outcomeListeners.forEach((listener) => listener(hasReply));
  }

  return {
    trackRequest() {
      const requestIndex = ++startedRequestCount;
      const wasRadioOff = !stores.connection.getState().isRadioConnected;
      return (hasReply) => {
        // iOS reports no change that happens while the app is in the background.
        if (hasReply && wasRadioOff) stores.connection.setState({ isRadioConnected: true });
        recordOutcome(requestIndex, hasReply);
      };
    },

    setPositionFailing(isFailing) {
      isPositionFailing = isFailing;
      updateStore(false);
    },

    subscribeToOutcomes(listener) {
      outcomeListeners.add(listener);
      return () => outcomeListeners.delete(listener);
    },

    start() {
      let isFirstReport = true;
      return network.subscribe((isRadioConnected) => {
        const hasReconnected = isRadioConnected && !isFirstReport;
        isFirstReport = false;
        if (!isRadioConnected) isUnreachable = true;
        stores.connection.setState({ isRadioConnected });
        updateStore(hasReconnected);
      });
    },
  };
}
