import { useCallback, useState } from 'react';

import Box from '../../components/common/Box';
import Button from '../../components/common/Button';
import PeriodStepper from '../../components/common/PeriodStepper';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import QuickFillGrid from '../../components/quickFill/QuickFillGrid';
import QuickFillNotices from '../../components/quickFill/QuickFillNotices';
import QuickFillStatus from '../../components/quickFill/QuickFillStatus';
import QuickFillTools from '../../components/quickFill/QuickFillTools';
import RepeatPanel from '../../components/quickFill/RepeatPanel';
import ShiftTypePicker from '../../components/shifts/ShiftTypePicker';
import { addMonthsToMonthKey, getDayRange } from '../../domain/dates';
import { isDraftSaved, toggleDraft } from '../../domain/quickFill';
import { extendRangeSelection } from '../../domain/rangeSelection';
import { SHIFT_TYPES } from '../../domain/shifts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useQuickFillCommands } from '../../hooks/useQuickFillCommands';
import { useQuickFillDrafts } from '../../hooks/useQuickFillDrafts';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { selectRecordsInRange } from '../../store/selectors';

/** Route params: `{ monthKey }`. */
export default function QuickFillScreen({ route }) {
    const { store } = useUserStore();
    const { haptics } = useServices();
    const toast = useToast();
    // In a short window the tools would be out of view under the grid, so they move to the footer.
    const isCompact = useIsShortWindow();
    const [monthKey, setMonthKey] = useState(route.params.monthKey);
    const [type, setType] = useState(SHIFT_TYPES[0]);
    const [isRepeating, setIsRepeating] = useState(false);
    const [patternRange, setPatternRange] = useState(null);
    const { drafts, plan, updateDrafts, canUndo, undoStep, resetDrafts } = useQuickFillDrafts();
    const { save, openImport } = useQuickFillCommands({ plan, monthKey, resetDrafts });

    const handleDayPress = useCallback(
        (date) => {
            haptics.playSelection();
            if (isRepeating) {
                setPatternRange((range) => extendRangeSelection(range, date));
            } else if (isDraftSaved({ date, type }, selectRecordsInRange(store.getState().shifts, getDayRange(date)))) {
                toast.showInfo(t('quickFill.alreadySaved'));
            } else {
                updateDrafts((current) => toggleDraft(current, { date, type }));
            }
        },
        [haptics, isRepeating, store, toast, type, updateDrafts],
    );

    function handleStep(step) {
        setMonthKey(addMonthsToMonthKey(monthKey, step));
    }

    function handleRepeatPress() {
        setPatternRange(null);
        setIsRepeating(true);
    }

    function handleClear(shifts) {
        const isCleared = (draft) => shifts.some((shift) => shift.date === draft.date && shift.type === draft.type);
        updateDrafts((current) => current.filter((draft) => !isCleared(draft)));
    }

    const shiftCount = plan.shifts.length;
    const tools = (
        <QuickFillTools
            isCompact={isCompact}
            canUndo={canUndo}
            onRepeatPress={handleRepeatPress}
            onImportPress={openImport.run}
            onUndoPress={undoStep}
        />
    );
    useAnnouncement(formatMonth(monthKey));
    const monthStepper = (
        <PeriodStepper onStep={handleStep} style={{ marginEnd: -12 }}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
                {formatMonth(monthKey, 'monthYearShort')}
            </Text>
        </PeriodStepper>
    );
    const footer = isRepeating ? (
        <RepeatPanel
            range={patternRange}
            drafts={drafts}
            updateDrafts={updateDrafts}
            onClose={() => setIsRepeating(false)}
        />
    ) : (
        <>
            <ShiftTypePicker value={type} onChange={setType} />
            <Box flexDirection="row" gap="s">
                {isCompact && tools}
                <Button
                    label={shiftCount > 0 ? t('quickFill.save', { count: shiftCount }) : t('common.save')}
                    flex={1}
                    paddingHorizontal="s"
                    maxFontSizeMultiplier={1.3}
                    disabled={shiftCount === 0}
                    onPress={save.run}
                />
            </Box>
        </>
    );

    return (
        <StackScreen isModal title={t('calendar.quickFill')} actions={monthStepper} footer={footer}>
            <QuickFillStatus plan={plan} isRepeating={isRepeating} />
            <QuickFillGrid
                monthKey={monthKey}
                plan={plan}
                isRepeating={isRepeating}
                patternRange={patternRange}
                onDayPress={handleDayPress}
                onStep={handleStep}
            />
            {!isRepeating && (
                <>
                    {!isCompact && tools}
                    <QuickFillNotices plan={plan} onClear={handleClear} />
                    {shiftCount > 0 && (
                        <Text variant="caption" textAlign="center">
                            {t('quickFill.legend')}
                        </Text>
                    )}
                </>
            )}
        </StackScreen>
    );
}
