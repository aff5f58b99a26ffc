import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction, type AsyncAction } from '@/features/shared/useAsyncAction';

/** For a control with no room for an error beside it: a failure shows as a toast. */
export function useToastAction(action: () => unknown): Pick<AsyncAction, 'run' | 'isPending'> {
  const { inbox } = useServices();
  const { run, isPending, error } = useAsyncAction(action);
  const message = error && `${error.title}. ${error.body}`;

  useEffect(() => {
    if (message) inbox.showToast(message);
  }, [inbox, message]);

  return { run, isPending };
}
