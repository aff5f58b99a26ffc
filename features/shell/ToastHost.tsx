import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Toast } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { durationsMs } from '@/theme';

const TOAST_DURATION_MS = 4000;

export function ToastHost(): ReactElement | null {
  const { inbox } = useServices();
  const toast = useAppStore('inbox', ({ toasts }) => toasts[0]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => inbox.dismissToast(toast.id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, inbox]);

  if (!toast) return null;
  return (
    <Animated.View
      key={toast.id}
      entering={FadeIn.duration(durationsMs.normal)}
      style={styles.host}
    >
      <Toast text={toast.text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ host: { pointerEvents: 'none' } });
