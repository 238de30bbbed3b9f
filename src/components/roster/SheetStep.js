import Table2 from 'lucide-react-native/icons/table-2';

import { t } from '../../i18n';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import StackScreen from '../common/StackScreen';
import StepHeading from './StepHeading';
import { formatSheetSummary } from './formatRoster';

export default function SheetStep({ header, sheets, onSelect }) {
    return (
        <StackScreen isModal title={t('roster.title')}>
            {header}
            <StepHeading title={t('roster.sheetQuestion')} message={t('roster.sheetHint')} />
            <RowGroup>
                {sheets.map((sheet) => (
                    <Row
                        key={sheet.name}
                        icon={Table2}
                        title={sheet.name}
                        subtitle={formatSheetSummary(sheet)}
                        onPress={() => onSelect(sheet)}
                    />
                ))}
            </RowGroup>
        </StackScreen>
    );
}
