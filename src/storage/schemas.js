import * as z from 'zod';

import { RECORD_SCHEMAS, shiftSchema } from '../domain/recordSchemas';

export const languageSchema = z.enum(['system', 'en', 'ar']);
export const userSchema = z.object({ id: z.string().min(1), email: z.string().nullable() });

/** An entry is a record with its pending flag. Keyed by collection name. */
export const ENTRY_SCHEMAS = Object.fromEntries(
    Object.entries(RECORD_SCHEMAS).map(([collection, record]) => [
        collection,
        z.object({ record, isPending: z.boolean() }),
    ]),
);

export const colleagueShiftSchema = shiftSchema.pick({
    id: true,
    userId: true,
    date: true,
    type: true,
    start: true,
    end: true,
    endsNextDay: true,
    department: true,
});

const groupSchema = z.object({
    id: z.string(),
    name: z.string(),
    ownerId: z.string(),
    inviteCode: z.string(),
    members: z.array(z.object({ id: z.string(), displayName: z.string(), joinedAt: z.number() })),
});

/** The schemas of a user's other values, keyed by the section of their key. */
export const SECTION_SCHEMAS = {
    cursors: z.number(),
    preferences: z.record(z.string(), z.unknown()),
    lastSyncedAt: z.number(),
    group: groupSchema,
    colleagueShifts: z.array(colleagueShiftSchema),
    colleaguesUpdatedAt: z.number(),
};
