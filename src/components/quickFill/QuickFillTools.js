import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo-2';

import { t } from '../../i18n';
import Box from '../common/Box';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function StackedButton({ icon, isIconDirectional, label, accessibilityLabel = label, ...props }) {
    return (
        <Touchable
            label={accessibilityLabel}
            minWidth={52}
            minHeight={52}
            alignItems="center"
            justifyContent="center"
            paddingHorizontal="xs"
            borderRadius="field"
            backgroundColor="primaryContainer"
            {...props}
        >
            <Icon icon={icon} size={18} color="primary" isDirectional={isIconDirectional} />
            <Text variant="control" fontSize={11} color="primary" maxFontSizeMultiplier={1.2}>
                {label}
            </Text>
        </Touchable>
    );
}

/** `isCompact` draws buttons narrow enough to share a row with Save. */
export default function QuickFillTools({ isCompact = false, canUndo, onRepeatPress, onImportPress, onUndoPress }) {
    const tools = [
        { icon: Repeat, label: t('quickFill.repeat'), onPress: onRepeatPress },
        { icon: FileSpreadsheet, label: t('quickFill.import'), onPress: onImportPress },
        {
            icon: Undo,
            isIconDirectional: true,
            label: t('common.undo'),
            accessibilityLabel: t('quickFill.undoStep'),
            disabled: !canUndo,
            onPress: onUndoPress,
        },
    ];

    return (
        <Box flexDirection="row" flexWrap={isCompact ? 'nowrap' : 'wrap'} gap={isCompact ? 'xs' : 's'}>
            {tools.map((tool) =>
                isCompact ? (
                    <StackedButton key={tool.label} {...tool} />
                ) : (
                    <Button key={tool.label} variant="secondary" isCompact flexGrow={1} {...tool} />
                ),
            )}
        </Box>
    );
}
