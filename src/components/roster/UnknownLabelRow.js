import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Tag from 'lucide-react-native/icons/tag';

import { NOT_A_SHIFT } from '../../domain/roster/preview';
import { SHIFT_TYPES } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatShiftType, joinList } from '../../i18n/format';
import Badge from '../common/Badge';
import Row from '../common/Row';
import { SHIFT_ICONS } from '../shifts/shiftIcons';
import { formatRosterDates } from './formatRoster';

function formatChoice(type) {
    return type === NOT_A_SHIFT ? t('roster.notAShift') : formatShiftType(type);
}

/** Asks for, or shows and changes, the meaning of `unknownLabel`, an element of `listUnknownLabels`. */
export default function UnknownLabelRow({ unknownLabel, monthKey }) {
    const { key, label, dates, type } = unknownLabel;
    const userStore = useUserStore();
    const dialog = useDialog();

    const selection = useAction(async () => {
        const newType = await dialog.choose({
            title: t('roster.labelQuestion', { label }),
            message: t('roster.labelHint'),
            selectedValue: type,
            options: [...SHIFT_TYPES, NOT_A_SHIFT].map((value) => ({
                value,
                title: formatChoice(value),
                icon: SHIFT_ICONS[value] ?? Ban,
            })),
        });
        if (newType) {
            await userStore.setPreferences(({ rosterLabelTypes }) => ({
                rosterLabelTypes: { ...rosterLabelTypes, [key]: newType },
            }));
        }
    });

    const title = formatRosterDates(dates, monthKey);
    const subtitle = t('roster.rosterSays', { label });
    const choice = type ? formatChoice(type) : t('roster.chooseType');
    return (
        <Row
            icon={type ? Tag : CircleQuestionMark}
            title={title}
            subtitle={subtitle}
            label={joinList([title, subtitle, choice])}
            badge={<Badge tone={type ? 'neutral' : 'info'} label={choice} />}
            hasChevron={false}
            onPress={() => selection.run()}
        />
    );
}
