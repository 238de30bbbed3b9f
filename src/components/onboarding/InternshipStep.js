import { Keyboard } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Button from '../common/Button';
import InternshipFields from '../profile/InternshipFields';
import StepHeading from './StepHeading';
import StepScreen from './StepScreen';

export default function InternshipStep({ form, plan, onComplete }) {
    const submit = useAction(
        form.handleSubmit(async (fields) => {
            Keyboard.dismiss();
            if (await plan.applyInternship(fields)) {
                onComplete();
            }
        }),
    );

    return (
        <StepScreen stepNumber={2} footer={<Button label={t('common.continue')} onPress={() => submit.run()} />}>
            <StepHeading
                title={t('onboarding.internshipStep.title')}
                message={t('onboarding.internshipStep.message')}
            />
            <InternshipFields control={form.control} />
        </StepScreen>
    );
}
