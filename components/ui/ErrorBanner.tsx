import exclamationIcon from '@iconify-icons/uil/exclamation-circle';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from './Banner';

/** What happened, and the next step. */
export interface ErrorText {
  title: string;
  body: string;
}

interface ErrorBannerProps {
  error: ErrorText | null | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing without an `error`. */
export function ErrorBanner({ error, style }: ErrorBannerProps): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      tint="destructive"
      icon={exclamationIcon}
      title={error.title}
      body={error.body}
      style={style}
    />
  );
}
