import FileSearch from 'lucide-react-native/icons/file-search';

import { useRosterPreview } from '../../hooks/useRosterPreview';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import Box from '../common/Box';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import StackScreen from '../common/StackScreen';
import PreviewList from './PreviewList';
import PreviewSummary from './PreviewSummary';

export default function PreviewStep({ header, roster, name, monthKey, saveAction, onChangeSource, onShowCalendar }) {
    const preview = useRosterPreview({ roster, name, monthKey });
    const { selectedItems, newItems, alreadyAddedItems, flaggedItems, unansweredLabels } = preview;
    const addableCount = newItems.length + flaggedItems.length + unansweredLabels.length;
    const isEmpty = addableCount + alreadyAddedItems.length + preview.answeredLabels.length === 0;
    const isUpToDate = addableCount === 0 && alreadyAddedItems.length > 0;
    const attentionCount =
        flaggedItems.length + unansweredLabels.length + preview.similarNames.length + preview.unparsedRows.length;

    function renderFooter() {
        if (isEmpty) {
            return <Button label={t('roster.tryAnother')} onPress={onChangeSource} />;
        }
        if (isUpToDate) {
            const handlePress = () => onShowCalendar(alreadyAddedItems[0].shift.date);
            return <Button label={t('roster.showCalendar')} onPress={handlePress} />;
        }
        const count = selectedItems.length;
        return (
            <Button
                label={count > 0 ? t('roster.add', { count }) : t('roster.nothingSelected')}
                disabled={count === 0}
                isLoading={saveAction.isRunning}
                onPress={() => saveAction.run(selectedItems)}
            />
        );
    }

    const listHeader = (
        <Box gap="m">
            {header}
            {isEmpty ? (
                <EmptyState
                    icon={FileSearch}
                    title={t('roster.noShiftsFound')}
                    message={name ? t('roster.noShiftsForName', { name }) : t('roster.noShiftsHint')}
                    paddingBottom="none"
                />
            ) : (
                <PreviewSummary
                    newCount={newItems.length}
                    alreadyAddedCount={alreadyAddedItems.length}
                    attentionCount={attentionCount}
                />
            )}
            {isUpToDate && !saveAction.isRunning && <Notice tone="success" message={t('roster.upToDate')} />}
            {roster.isMonthFirst && <Notice tone="info" message={t('roster.monthFirst')} />}
            {roster.titleMonthKey && roster.titleMonthKey !== monthKey && (
                <Notice
                    tone="warning"
                    message={t('roster.otherTitleMonth', { month: formatMonth(roster.titleMonthKey) })}
                />
            )}
        </Box>
    );

    return (
        <StackScreen isModal title={t('roster.title')} isScrollable={false} footer={renderFooter()}>
            <PreviewList header={listHeader} preview={preview} monthKey={monthKey} />
        </StackScreen>
    );
}
