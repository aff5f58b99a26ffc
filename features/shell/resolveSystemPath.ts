import { getLinkKind } from '@/lib/linkKind';

/**
 * Returns what the router may see of a URL that the system opened, or null to stay on the current
 * screen. The inbox service opens invitation and position links, whose fragment holds a secret.
 */
export function resolveSystemPath(url: { path: string; initial: boolean }): string | null {
  if (getLinkKind(url.path) !== null) return url.initial ? '/' : null;
  return url.path.replace(/(#|%23).*/s, '');
}
