import { useState } from 'react';

import { getSlotKey } from '../../domain/attendance';
import { useAction } from '../../hooks/useAction';
import { useClockInCommands } from '../../hooks/useClockInCommands';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { formatDate, joinList } from '../../i18n/format';
import Box from '../common/Box';
import Button from '../common/Button';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import SectionLabel from '../common/SectionLabel';
import { SLOT_ICONS } from './slotIcons';

const COLLAPSED_ROW_COUNT = 2;

/** The button logs the slot at the shift's own time, and the rest of the row asks for the time. */
function MissedSlotRow({ missedSlot, runOnce }) {
    const commands = useClockInCommands();
    const isLargeText = useIsLargeText();
    const { run } = useAction((command) => command(missedSlot));
    const title = t(`common.slots.${missedSlot.slot}`);
    const date = formatDate(missedSlot.date);
    const buttonLabel = t('attendance.logAt', { time: missedSlot.time });

    return (
        <Box flexDirection={isLargeText ? 'column' : 'row'}>
            <Row
                flexGrow={1}
                flexShrink={1}
                paddingVertical="m"
                icon={SLOT_ICONS[missedSlot.slot]}
                title={title}
                subtitle={date}
                label={joinList([t('attendance.missed'), title, date, t('attendance.chooseTime')])}
                hasChevron={false}
                onPress={() => run(commands.pickTimeAndLog)}
            />
            <Button
                isCompact
                variant="secondary"
                alignSelf={isLargeText ? 'stretch' : 'center'}
                marginHorizontal="m"
                marginBottom={isLargeText ? 'm' : 'none'}
                label={buttonLabel}
                accessibilityLabel={joinList([buttonLabel, title, date])}
                onPress={() => runOnce(() => run(commands.logAtTime))}
            />
        </Box>
    );
}

export default function MissedSlots({ missedSlots }) {
    const [isExpanded, setIsExpanded] = useState(false);
    // The rows share one guard, because the next row takes the position of a logged one.
    const runOnce = useDoubleTapGuard();
    if (missedSlots.length === 0) {
        return null;
    }
    const count = missedSlots.length;

    return (
        <>
            <SectionLabel title={t('attendance.missed')} />
            <RowGroup>
                {(isExpanded ? missedSlots : missedSlots.slice(0, COLLAPSED_ROW_COUNT)).map((missedSlot) => (
                    <MissedSlotRow key={getSlotKey(missedSlot)} missedSlot={missedSlot} runOnce={runOnce} />
                ))}
                {count > COLLAPSED_ROW_COUNT && (
                    <Button
                        isCompact
                        variant="text"
                        aria-expanded={isExpanded}
                        label={isExpanded ? t('attendance.showFewer') : t('attendance.showAll', { slotCount: count })}
                        onPress={() => setIsExpanded(!isExpanded)}
                    />
                )}
            </RowGroup>
        </>
    );
}
