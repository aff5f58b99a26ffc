import crosshairIcon from '@iconify-icons/uil/crosshair';
import locationOffIcon from '@iconify-icons/uil/map-marker-slash';
import pauseIcon from '@iconify-icons/uil/pause';
import userLocationIcon from '@iconify-icons/uil/user-location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MessageState } from '@/components/ui';
import { LocationBlockerButton } from '@/features/shared/LocationBlockerButton';
import { useTheme } from '@/theme';

import type { BlockingReason, DirectTarget } from './directState';

interface BlockedMessageProps {
  target: DirectTarget;
  reason: BlockingReason;
}

export function BlockedMessage({ target, reason }: BlockedMessageProps): ReactElement {
  const { t } = useTranslation('direct');
  const { colors } = useTheme();
  const title = t(`blocked.${reason}.title`, { name: target.name });
  const body = t(`blocked.${reason}.body`);

  switch (reason) {
    case 'no-target-position':
      return <MessageState icon={userLocationIcon} tint="neutral" title={title} body={body} />;
    case 'no-own-fix':
      return (
        <MessageState icon={crosshairIcon} title={title} body={body}>
          <ActivityIndicator aria-hidden color={colors.accentText} />
        </MessageState>
      );
    default:
      return (
        <MessageState
          icon={reason === 'paused' ? pauseIcon : locationOffIcon}
          tint="amber"
          title={title}
          body={body}
        >
          <LocationBlockerButton blocker={reason} />
        </MessageState>
      );
  }
}
