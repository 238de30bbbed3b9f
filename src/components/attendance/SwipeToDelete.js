import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { isRightToLeft, t } from '../../i18n';
import Box from '../common/Box';
import Icon from '../common/Icon';
import Text from '../common/Text';

const DELETE_DISTANCE = 110;

function renderDeletePanel() {
    return (
        <Box aria-hidden flex={1} alignItems="flex-end" justifyContent="center" backgroundColor="danger">
            <Box alignItems="center" paddingHorizontal="xl">
                <Icon icon={Trash} size={18} color="surface" />
                <Text variant="chip" color="surface" maxFontSizeMultiplier={1.3}>
                    {t('common.delete')}
                </Text>
            </Box>
        </Box>
    );
}

/** Calls `onDelete` when the row is swiped against the reading direction. The row must offer another way to delete. */
export default function SwipeToDelete({ onDelete, children }) {
    const swipeableRef = useRef(null);
    // The library's left and right are physical sides, in either layout direction.
    const sideProps = isRightToLeft()
        ? { renderLeftActions: renderDeletePanel, leftThreshold: DELETE_DISTANCE }
        : { renderRightActions: renderDeletePanel, rightThreshold: DELETE_DISTANCE };

    async function handleOpen() {
        await onDelete();
        // The row is still mounted if the deletion failed.
        swipeableRef.current?.close();
    }

    return (
        <ReanimatedSwipeable ref={swipeableRef} onSwipeableWillOpen={handleOpen} {...sideProps}>
            <Box backgroundColor="surface">{children}</Box>
        </ReanimatedSwipeable>
    );
}
