export interface PageContent {
  title: string;
  description: string;
  /** Present on a page whose fragment the app can open. */
  link?: {
    path: 'join' | 'p';
    /** What to do in the app with the copied link. */
    pasteHint: string;
  };
}

const APP_SUMMARY =
  'Thataway puts your friends on a private map and points an arrow at them, even in a crowd.';

export const INVITATION_PAGE: PageContent = {
  title: 'You’re invited to a crew',
  description: APP_SUMMARY,
  link: { path: 'join', pasteHint: 'In Thataway, tap Join crew, then Paste link.' },
};

export const POSITION_PAGE: PageContent = {
  title: 'A friend sent you their position',
  description:
    'Open it in Thataway and an arrow points you to them. Only their crew can read this link.',
  link: { path: 'p', pasteHint: 'On the map, pull up the list and tap Paste a position link.' },
};

export const HOME_PAGE: PageContent = {
  title: 'Lose the crowd, not your crew.',
  description: APP_SUMMARY,
};

export const NOT_FOUND_PAGE: PageContent = {
  title: 'This link leads nowhere',
  description: 'It may have been cut short. Ask your friend to send it again.',
};
