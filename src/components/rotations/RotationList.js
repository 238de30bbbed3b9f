import { useTheme } from '@shopify/restyle';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { getInternshipYearRange } from '../../domain/internship';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useRotationCommands } from '../../hooks/useRotationCommands';
import { t } from '../../i18n';
import { formatDateRange, formatDepartment } from '../../i18n/format';
import GroupedListItem from '../common/GroupedListItem';
import SectionLabel from '../common/SectionLabel';
import RotationRow from './RotationRow';
import { buildListItems } from './listItems';

// A template's ten blocks and two headings fit in the first render.
const INITIAL_ITEM_COUNT = 16;
const DRAG_ACTIVATION_DISTANCE = 10;
const DRAGGED_CELL_STYLE = { opacity: 1 };

/** The blocks of `plan` by year, reorderable by drag or menu. Other props go to the FlatList. */
export default function RotationList({ plan, onBlockPress, bottomInset = 0, ...listProps }) {
    const { spacing } = useTheme();
    const dialog = useDialog();
    const { moveBlock, deleteBlock } = useRotationCommands(plan);
    // Holds the dropped order while it is being saved, so that the row does not jump back in between.
    const [droppedItems, setDroppedItems] = useState(null);
    // A vertical-only pan leaves the horizontal back swipe to the navigator.
    const panGesture = useMemo(
        () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
        [],
    );
    const { blocks, internshipStart } = plan;
    const items = droppedItems ?? buildListItems(blocks, internshipStart);

    const drop = useAction(async ({ from, to }) => {
        const { block } = items[from];
        const reorderedItems = reorderItems(items, from, to);
        const toIndex = reorderedItems.slice(0, to).filter((item) => item.block).length;
        setDroppedItems(reorderedItems);
        try {
            if (toIndex !== blocks.indexOf(block)) {
                await moveBlock(block, toIndex);
            }
        } finally {
            setDroppedItems(null);
        }
    });

    const menu = useAction(async (block) => {
        const index = blocks.indexOf(block);
        const options = [
            index > 0 && { value: 'earlier', icon: ArrowUp, title: t('rotations.moveEarlier') },
            index < blocks.length - 1 && { value: 'later', icon: ArrowDown, title: t('rotations.moveLater') },
            { value: 'delete', icon: Trash, title: t('rotations.delete'), color: 'danger' },
        ].filter(Boolean);
        const title = formatDepartment(block.department);
        const choice = await dialog.choose({ title, message: formatDateRange(block, 'dayMonthYear'), options });
        if (choice === 'delete') {
            await deleteBlock(block);
        } else if (choice) {
            await moveBlock(block, choice === 'earlier' ? index - 1 : index + 1);
        }
    });

    function renderItem({ item: { year, block, isFirst, isLast } }) {
        if (year) {
            return (
                <SectionLabel
                    title={t('common.internshipYear', { year })}
                    trailingTitle={formatDateRange(getInternshipYearRange(year, internshipStart), 'monthYearShort')}
                    marginTop="l"
                    marginBottom="s"
                />
            );
        }
        return (
            <GroupedListItem isFirst={isFirst} isLast={isLast}>
                <RotationRow
                    block={block}
                    blocks={blocks}
                    onPress={() => onBlockPress(block)}
                    onMenuPress={() => menu.run(block)}
                />
            </GroupedListItem>
        );
    }

    return (
        <ReorderableList
            testID="rotation-list"
            data={items}
            keyExtractor={(item) => item.key}
            renderItem={renderItem}
            onReorder={drop.run}
            panGesture={panGesture}
            cellAnimations={DRAGGED_CELL_STYLE}
            shouldUpdateActiveItem
            initialNumToRender={INITIAL_ITEM_COUNT}
            contentContainerStyle={{
                flexGrow: 1,
                paddingTop: spacing.xs,
                paddingHorizontal: spacing.l,
                paddingBottom: spacing.l + bottomInset,
            }}
            {...listProps}
        />
    );
}
