import { z } from 'zod';

import { CreateScheduleBody } from '@/lib/api/generated/schemas/profiles';

import { nameSchema } from './name-schema';

export const scheduleSchema = z
  .object({
    name: z
      .string()
      .transform((name) => name.trim() || null)
      .pipe(nameSchema.nullable()),
    days: z.array(z.number()).min(1, 'Choose at least one day.'),
    start: CreateScheduleBody.shape.start,
    end: CreateScheduleBody.shape.end,
  })
  .refine(({ start, end }) => start !== end, {
    path: ['end'],
    error: 'The end time must differ from the start time.',
  });

export type ScheduleValues = z.input<typeof scheduleSchema>;

export const BLANK_SCHEDULE: ScheduleValues = {
  name: '',
  days: [1, 2, 3, 4, 5],
  start: '21:00',
  end: '07:00',
};

export const SCHEDULE_PRESETS: readonly ScheduleValues[] = [
  // A window belongs to the day it starts on, so the nights before school are Sunday to Thursday.
  { name: 'School nights', days: [0, 1, 2, 3, 4], start: '21:00', end: '07:00' },
  { name: 'Homework', days: [1, 2, 3, 4], start: '16:00', end: '18:00' },
  { name: 'Dinner', days: [0, 1, 2, 3, 4, 5, 6], start: '18:00', end: '19:00' },
];
