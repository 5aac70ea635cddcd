import * as z from 'zod';

import { createOptionalTextField } from '../../domain/fieldSchemas';
import { zCalendarDate, zOptionalNote, zTaskType } from '../../generated/zod.gen';

export const taskFormSchema = z.object({
  netId: z.string().min(1, 'Choose a net.'),
  type: zTaskType,
  assigneeId: z.string().min(1, 'Choose who will do it.'),
  dueDate: zCalendarDate,
  note: createOptionalTextField(zOptionalNote),
});

export type TaskFormOutput = z.output<typeof taskFormSchema>;
