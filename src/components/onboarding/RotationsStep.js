import Plus from 'lucide-react-native/icons/plus';

import { hasTemplate } from '../../domain/rotationTemplates';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { completeOnboarding } from '../../store/actions/profileActions';
import Box from '../common/Box';
import Button from '../common/Button';
import EmptyRotations from '../rotations/EmptyRotations';
import RotationList from '../rotations/RotationList';
import FirstDepartmentRow from './FirstDepartmentRow';
import StepHeading from './StepHeading';
import StepScreen from './StepScreen';

/** `onEditBlock` receives the block to edit, or nothing for a new one. */
export default function RotationsStep({ form, plan, onEditBlock }) {
    const userStore = useUserStore();
    const toast = useToast();
    const finish = useAction(
        form.handleSubmit(async (fields) => {
            await completeOnboarding(userStore, fields, plan.blocks);
            toast.show(t('onboarding.completed'));
        }),
    );

    const handleAddPress = () => onEditBlock(undefined);
    const message = t(hasTemplate(plan.programme) ? 'rotations.typicalPlan' : 'onboarding.rotationsStep.noTemplate');
    const header = (
        <Box gap="m">
            <StepHeading title={t('onboarding.rotationsStep.title')} message={message} />
            <FirstDepartmentRow plan={plan} />
        </Box>
    );
    const addButton = (
        <Button icon={Plus} label={t('rotations.add')} variant="secondary" marginTop="m" onPress={handleAddPress} />
    );

    return (
        <StepScreen
            stepNumber={3}
            isScrollable={false}
            footer={<Button label={t('onboarding.finish')} isLoading={finish.isRunning} onPress={() => finish.run()} />}
        >
            <RotationList
                plan={plan}
                onBlockPress={onEditBlock}
                ListHeaderComponent={header}
                ListFooterComponent={plan.blocks.length > 0 ? addButton : null}
                ListEmptyComponent={<EmptyRotations addVariant="secondary" onAddPress={handleAddPress} />}
            />
        </StepScreen>
    );
}
