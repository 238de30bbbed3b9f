import Flag from 'lucide-react-native/icons/flag';

import { getRotationYear } from '../../domain/rotations';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useRotationCommands } from '../../hooks/useRotationCommands';
import { t } from '../../i18n';
import { formatDepartment } from '../../i18n/format';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';

/** Moves one of the first year's blocks to the start of `plan`. */
export default function FirstDepartmentRow({ plan }) {
    const dialog = useDialog();
    const { moveBlock } = useRotationCommands(plan);
    const blocks = plan.blocks.filter((block) => getRotationYear(block, plan.internshipStart) === 1);

    const choice = useAction(async () => {
        const index = await dialog.choose({
            title: t('onboarding.firstDepartmentQuestion'),
            options: blocks.map((block, value) => ({ value, title: formatDepartment(block.department) })),
            selectedValue: 0,
        });
        if (index > 0) {
            await moveBlock(blocks[index], 0);
        }
    });

    if (blocks.length < 2) {
        return null;
    }
    return (
        <RowGroup>
            <Row
                icon={Flag}
                title={t('onboarding.firstDepartment')}
                value={formatDepartment(blocks[0].department)}
                onPress={choice.run}
            />
        </RowGroup>
    );
}
