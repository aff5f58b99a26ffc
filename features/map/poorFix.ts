import { POOR_ACCURACY_M } from '@/lib/fixFilter';
import type { Fix } from '@/lib/model';

export type PoorFix = Fix & { accuracyM: number };

/** True for a fix that is shown with its accuracy. */
export function isPoorFix(fix: Fix | null): fix is PoorFix {
  return (fix?.accuracyM ?? 0) > POOR_ACCURACY_M;
}
