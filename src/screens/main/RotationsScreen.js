import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import CurrentRotationCard from '../../components/rotations/CurrentRotationCard';
import EmptyRotations from '../../components/rotations/EmptyRotations';
import RotationList from '../../components/rotations/RotationList';
import { buildRotationBlocks, getTemplateBlocks, hasTemplate } from '../../domain/rotationTemplates';
import { useAction } from '../../hooks/useAction';
import { useRotationPlan } from '../../hooks/useRotationPlan';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';

export default function RotationsScreen({ navigation }) {
    const insets = useSafeAreaInsets();
    const plan = useRotationPlan();
    const programme = useUserState((state) => state.profile.programme);
    const applyTemplate = useAction(() =>
        plan.updateBlocks(() => buildRotationBlocks(getTemplateBlocks(programme), plan.internshipStart)),
    );
    const handleAddPress = () => navigation.navigate('RotationEditor');

    if (plan.blocks.length === 0) {
        return (
            <StackScreen title={t('rotations.title')}>
                <EmptyRotations onAddPress={handleAddPress}>
                    {hasTemplate(programme) && (
                        <Button label={t('rotations.applyTemplate')} variant="text" onPress={applyTemplate.run} />
                    )}
                </EmptyRotations>
            </StackScreen>
        );
    }

    const hasTemplateBlocks = plan.blocks.some((block) => block.source === 'template');
    const footer = (
        <Text variant="caption" marginTop="m" paddingHorizontal="xs">
            {hasTemplateBlocks && `${t('rotations.typicalPlan')} `}
            {t('rotations.reorderHint')}
        </Text>
    );

    return (
        <StackScreen
            title={t('rotations.title')}
            actions={<IconButton icon={Plus} label={t('rotations.add')} onPress={handleAddPress} />}
            isScrollable={false}
        >
            <RotationList
                plan={plan}
                onBlockPress={(block) => navigation.navigate('RotationEditor', { block })}
                bottomInset={insets.bottom}
                ListHeaderComponent={<CurrentRotationCard blocks={plan.blocks} />}
                ListFooterComponent={footer}
            />
        </StackScreen>
    );
}
