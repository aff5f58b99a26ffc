import type { PhoneStore } from './phoneStore';

/**
 * Returns a `fetch` that obeys the phone's network mode, for requests and for streamed replies
 * such as Firestore's listeners. Flight mode fails at once. A jammed network stalls until the mode
 * changes, and then resets the connection.
 */
export function gateFetch(realFetch: typeof fetch, store: PhoneStore): typeof fetch {
  async function requireNetwork(): Promise<void> {
    if (store.getState().network === 'online') return;
    if (store.getState().network === 'jammed') {
      await new Promise<void>((resolve) => {
        const unsubscribe = store.subscribe(({ network }) => {
          if (network === 'jammed') return;
          unsubscribe();
          resolve();
        });
      });
    }
    throw new TypeError('Failed to fetch');
  }

  return async (input, init) => {
    await requireNetwork();
    const response = await realFetch(input, init);
    const chunkGate = new TransformStream({
      async transform(chunk, controller) {
        await requireNetwork();
        controller.enqueue(chunk);
      },
    });
    return new Response(response.body?.pipeThrough(chunkGate), response);
  };
}
