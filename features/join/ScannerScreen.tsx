import { useRouter } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';

import { useHaptics } from '@/components/ui';
import { useNativeViews } from '@/contexts/NativeViewsContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { ThemeProvider } from '@/theme';

import { hasInvitationLink } from './invitationText';
import { LinkEntrySheet } from './LinkEntrySheet';
import { ScannerView, type ScannerNotice } from './ScannerView';

export function ScannerScreen(): ReactElement {
  const { device, inbox } = useServices();
  const { useCameraPermission } = useNativeViews();
  const { permission, requestPermission } = useCameraPermission();
  const router = useRouter();
  const haptics = useHaptics();
  const [notice, setNotice] = useState<ScannerNotice | null>(null);
  const [isEnteringLink, setIsEnteringLink] = useState(false);
  // The camera reports a code on every frame, also during the transition to Join.
  const hasOpenedJoinRef = useRef(false);

  function openJoin(text: string): void {
    if (hasOpenedJoinRef.current) return;
    hasOpenedJoinRef.current = true;
    haptics.play('success');
    inbox.receiveInvitationText(text);
    router.replace('/join');
  }

  function receiveText(text: string, noticeIfForeign: ScannerNotice): void {
    if (hasInvitationLink(text)) openJoin(text);
    else setNotice(noticeIfForeign);
  }

  const paste = useAsyncAction(async () => {
    receiveText(await device.clipboard.readText(), 'no-link-copied');
  });
  const enableCamera = useAsyncAction(() =>
    permission === 'blocked' ? device.systemSettings.openAppSettings() : requestPermission(),
  );

  return (
    <ThemeProvider scheme="dark">
      <ScannerView
        permission={permission}
        notice={notice}
        error={paste.error ?? enableCamera.error}
        onEnableCamera={enableCamera.run}
        onCodeScanned={(text) => receiveText(text, 'foreign-code')}
        onPasteLink={paste.run}
        onEnterLink={() => setIsEnteringLink(true)}
      />
      <LinkEntrySheet
        isOpen={isEnteringLink}
        onSubmit={openJoin}
        onClose={() => setIsEnteringLink(false)}
      />
    </ThemeProvider>
  );
}
