// The link travels in the fragment, so its key reaches no server.

/** The URL of a tab whose phone is launched by `link`. */
export function getNewPhoneUrl(link?: string): string {
  return link ? `/#${new URLSearchParams({ link })}` : '/';
}

export function readLaunchLink(): string | null {
  return new URLSearchParams(location.hash.slice(1)).get('link');
}
