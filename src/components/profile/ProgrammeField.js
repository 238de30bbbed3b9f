import { useController } from 'react-hook-form';

import { PROGRAMMES } from '../../domain/internship';
import { t } from '../../i18n';
import Box from '../common/Box';
import ChoiceRow from '../common/ChoiceRow';
import FieldError from '../common/FieldError';
import RowGroup from '../common/RowGroup';

export default function ProgrammeField({ control }) {
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'programme' });

    return (
        <Box gap="s">
            <RowGroup
                role="radiogroup"
                aria-label={t('onboarding.programme')}
                borderColor={error ? 'danger' : 'border'}
            >
                {PROGRAMMES.map((programme) => (
                    <ChoiceRow
                        key={programme}
                        title={t(`onboarding.programmes.${programme}`)}
                        subtitle={t(`onboarding.programmeDetails.${programme}`)}
                        isChecked={programme === value}
                        onPress={() => onChange(programme)}
                        minHeight={60}
                    />
                ))}
            </RowGroup>
            <FieldError message={error && t(error.message)} paddingHorizontal="xs" />
        </Box>
    );
}
