import { t } from '../../i18n';
import Box from '../common/Box';
import Button from '../common/Button';
import PeriodStepper from '../common/PeriodStepper';
import SegmentedControl from '../common/SegmentedControl';

const VIEWS = ['week', 'month'];

export default function CalendarControls({ view, onViewChange, onStep, onTodayPress }) {
    return (
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="space-between">
            <SegmentedControl
                label={t('calendar.view')}
                options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
                value={view}
                onChange={onViewChange}
            />
            <PeriodStepper unit={view} onStep={onStep}>
                <Button
                    variant="text"
                    isCompact
                    paddingHorizontal="xs"
                    maxFontSizeMultiplier={1.3}
                    label={t('common.today')}
                    onPress={onTodayPress}
                />
            </PeriodStepper>
        </Box>
    );
}
