import { INTERNSHIP_YEARS } from '../../domain/internship';
import { t } from '../../i18n';
import RowGroup from '../common/RowGroup';
import SectionLabel from '../common/SectionLabel';
import AllowanceField from './AllowanceField';
import ProgrammeField from './ProgrammeField';
import StartDateField from './StartDateField';

/** The programme, start date, year and allowances of a `useProfileForm` form. */
export default function InternshipFields({ control }) {
    return (
        <>
            <ProgrammeField control={control} />
            <StartDateField control={control} />
            <SectionLabel title={t('onboarding.allowance')} />
            <RowGroup>
                {INTERNSHIP_YEARS.map((year) => (
                    <AllowanceField key={year} control={control} year={year} />
                ))}
            </RowGroup>
        </>
    );
}
