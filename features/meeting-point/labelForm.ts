import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { labelSchema } from '@/lib/textInput';

const labelFormSchema = z.object({ label: labelSchema });

export type LabelForm = UseFormReturn<z.infer<typeof labelFormSchema>>;

export function useLabelForm(initialLabel: string): LabelForm {
  return useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: initialLabel },
    mode: 'onChange',
  });
}
