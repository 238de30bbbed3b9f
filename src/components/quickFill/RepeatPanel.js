import { addDaysToDate, getMonthKey, getMonthRange } from '../../domain/dates';
import { MAX_REPEAT_DAYS, getPattern, repeatPattern } from '../../domain/quickFill';
import { findRotationBlock } from '../../domain/rotations';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useDialog } from '../../hooks/useDialog';
import { usePicker } from '../../hooks/usePicker';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatDate, formatDateRange, formatDepartment, joinDetails, joinList } from '../../i18n/format';
import { selectRecordsInRange } from '../../store/selectors';
import Box from '../common/Box';
import Button from '../common/Button';
import Text from '../common/Text';

function formatPattern(pattern) {
    return joinList(
        pattern.map((types) => types.map((type) => t(`common.chips.${type}`)).join('+') || t('quickFill.dayOff')),
    );
}

function buildUntilOptions(firstDate, rotationBlocks) {
    const block = findRotationBlock(rotationBlocks, firstDate);
    const monthEndDate = getMonthRange(getMonthKey(firstDate)).endDate;
    const rotationOption = block && {
        value: 'rotationEnd',
        untilDate: block.endDate,
        title: t('quickFill.untilRotationEnd'),
        subtitle: joinDetails(formatDepartment(block.department), formatDate(block.endDate)),
    };
    const monthOption = {
        value: 'monthEnd',
        untilDate: monthEndDate,
        title: t('quickFill.untilMonthEnd'),
        subtitle: formatDate(monthEndDate),
    };
    const dateOption = { value: 'date', title: t('quickFill.untilDate'), subtitle: t('quickFill.untilDateHint') };
    return [rotationOption, monthOption, dateOption].filter(Boolean);
}

/** The footer while the days to repeat are chosen on the grid. `range` is `null` until one is pressed. */
export default function RepeatPanel({ range, drafts, updateDrafts, onClose }) {
    const dialog = useDialog();
    const { pickDate } = usePicker();
    const rotationBlocks = useUserState((state) => state.rotationBlocks);
    const savedShifts = useUserState((state) => (range ? selectRecordsInRange(state.shifts, range) : []));
    const pattern = range ? getPattern([...savedShifts, ...drafts], range) : [];
    const hasShifts = pattern.some((types) => types.length > 0);
    useBackButton(onClose);

    async function chooseUntilDate() {
        const title = t('quickFill.untilTitle');
        const firstDate = addDaysToDate(range.endDate, 1);
        const options = buildUntilOptions(firstDate, rotationBlocks);
        const choice = await dialog.choose({
            title,
            options: options.map(({ value, title, subtitle }) => ({ value, title, subtitle })),
        });
        if (choice !== 'date') {
            return options.find(({ value }) => value === choice)?.untilDate;
        }
        const maximumDate = addDaysToDate(range.endDate, MAX_REPEAT_DAYS);
        return pickDate({ title, value: firstDate, minimumDate: firstDate, maximumDate });
    }

    const repeat = useAction(async () => {
        const untilDate = await chooseUntilDate();
        if (untilDate) {
            updateDrafts((current) => repeatPattern(current, { pattern, patternEndDate: range.endDate, untilDate }));
            onClose();
        }
    });

    const title = range
        ? joinDetails(formatDateRange(range), t('common.dayCount', { count: pattern.length }))
        : t('quickFill.repeatTitle');
    const emptyMessage = t(range ? 'quickFill.emptyPattern' : 'quickFill.repeatExample');
    useAnnouncement(title);

    return (
        <>
            <Box accessible paddingHorizontal="xs" paddingBottom="xs">
                <Text variant="bodyStrong">{title}</Text>
                <Text color="textSecondary" numberOfLines={hasShifts ? 2 : undefined}>
                    {hasShifts ? formatPattern(pattern) : emptyMessage}
                </Text>
            </Box>
            <Box flexDirection="row" gap="s">
                <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
                <Button label={t('quickFill.repeatUntil')} flex={1} disabled={!hasShifts} onPress={repeat.run} />
            </Box>
        </>
    );
}
