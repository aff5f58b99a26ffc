import type { Auth } from 'firebase/auth';
import { type Functions, httpsCallable } from 'firebase/functions';

import type { Callables } from '@/adapters/backend';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  callableSchemas,
} from '@/packages/shared';

import { withAppErrors } from './errors';

export function createCallables(functions: Functions, auth: Auth): Callables {
  return {
    call: <Name extends CallableName>(name: Name, request: CallableRequest<Name>) =>
      withAppErrors(async () => {
        // The SDK swallows a failed token refresh and calls without a token, which the server
        // answers with `unauthenticated`. Refreshing here reports the network failure instead.
        await auth.currentUser?.getIdToken();
        const { data } = await httpsCallable(functions, name)(request);
        return callableSchemas[name].response.parse(data) as CallableResponse<Name>;
      }),
  };
}
