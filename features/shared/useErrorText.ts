import { useTranslation } from 'react-i18next';

import type { ErrorText } from '@/components/ui';
import type { AppErrorCode } from '@/lib/appError';

export function useErrorText(): (code: AppErrorCode) => ErrorText {
  const { t } = useTranslation('errors');
  return (code) => ({ title: t(`${code}.title`), body: t(`${code}.body`) });
}
