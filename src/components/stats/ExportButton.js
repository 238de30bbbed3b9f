import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';

import { listExportFormats, shareMonth } from '../../export/shareMonth';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useToast } from '../../hooks/useToast';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from '../common/Box';
import IconButton from '../common/IconButton';
import Spinner from '../common/Spinner';

const FORMAT_ICONS = { pdf: FileText, calendar: CalendarPlus, text: MessageSquareText };

function buildOption(format) {
    return {
        value: format,
        icon: FORMAT_ICONS[format],
        title: t(`sharing.formats.${format}.title`),
        subtitle: t(`sharing.formats.${format}.subtitle`),
        paddingVertical: 'm',
    };
}

export default function ExportButton({ monthKey }) {
    const userStore = useUserStore();
    const dialog = useDialog();
    const toast = useToast();
    const shareAction = useAction((format) => shareMonth(userStore, { monthKey, format }));

    const { run } = useAction(async () => {
        const month = formatMonth(monthKey);
        const formats = listExportFormats(userStore.store.getState(), monthKey);
        if (formats.length === 0) {
            toast.showInfo(t('sharing.nothingToExport', { month }));
            return;
        }
        const format = await dialog.choose({
            title: t('sharing.title', { month }),
            message: t('sharing.notesExcluded'),
            options: formats.map(buildOption),
        });
        if (format) {
            await shareAction.run(format);
        }
    });

    return shareAction.isRunning ? (
        <Box width={MIN_TARGET_SIZE} alignItems="center">
            <Spinner />
        </Box>
    ) : (
        <IconButton icon={Share} label={t('sharing.export')} onPress={run} />
    );
}
