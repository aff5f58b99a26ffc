import { createContext, use } from 'react';

/** Names that were typed but not submitted. They outlive their form, in memory only. */
export type NameDrafts = Map<'crewName' | 'displayName', string>;

export const NameDraftsContext = createContext<NameDrafts | null>(null);

export function useNameDrafts(): NameDrafts {
  const drafts = use(NameDraftsContext);
  if (!drafts) throw new Error('useNameDrafts was called outside NameDraftsContext');
  return drafts;
}
