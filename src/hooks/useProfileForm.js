import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { parseWholeNumber } from '../domain/digits';
import { profileSchema } from '../domain/recordSchemas';

// The form holds an allowance as typed, so that an invalid entry stays on screen beside its message.
const allowanceTextSchema = z
    .string()
    .transform(parseWholeNumber)
    .pipe(profileSchema.shape.vacationAllowance.shape.year1);

const formSchema = profileSchema
    .pick({ displayName: true, programme: true, internshipStart: true })
    .extend({ vacationAllowance: z.object({ year1: allowanceTextSchema, year2: allowanceTextSchema }) });

/** The form state of onboarding and the Profile screen. Its submitted values are profile fields. */
export function useProfileForm({ displayName, programme, internshipStart, vacationAllowance: { year1, year2 } }) {
    return useForm({
        resolver: zodResolver(formSchema),
        mode: 'onChange',
        defaultValues: {
            displayName,
            programme,
            internshipStart,
            vacationAllowance: { year1: String(year1), year2: String(year2) },
        },
    });
}
