import { wrapFetch } from './wrapFetch';

const AUTH_URL = 'https://identitytoolkit.googleapis.com/v1/accounts:lookup';
const FIRESTORE_URL = 'https://firestore.googleapis.com/v1/documents:commit';

function createStubFetch(status) {
  return jest.fn(async () => ({ status }));
}

afterEach(() => jest.restoreAllMocks());

test('a request is aborted once the services have timed it out', async () => {
  const signal = AbortSignal.abort();
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(signal);
  const stubFetch = createStubFetch(200);
  await wrapFetch(stubFetch)(FIRESTORE_URL, { method: 'POST' });
  expect(timeoutSpy).toHaveBeenCalledWith(21_000);
  expect(stubFetch.mock.calls[0][1]).toEqual({ method: 'POST', signal });
});

test("a caller's own signal is kept", async () => {
  const { signal } = new AbortController();
  const stubFetch = createStubFetch(200);
  await wrapFetch(stubFetch)(FIRESTORE_URL, { signal });
  expect(stubFetch.mock.calls[0][1].signal).toBe(signal);
});

test('a server error from Auth rejects like a network failure', async () => {
  await expect(wrapFetch(createStubFetch(503))(AUTH_URL)).rejects.toThrow(TypeError);
});

test.each([
  { url: AUTH_URL, status: 400 },
  { url: FIRESTORE_URL, status: 503 },
])('status $status from $url reaches the SDK', async ({ url, status }) => {
  expect(await wrapFetch(createStubFetch(status))(url)).toEqual({ status });
});
