import TextSearch from 'lucide-react-native/icons/text-search';

import { t } from '../../i18n';
import { formatDate, formatInlineDate, isolateText } from '../../i18n/format';
import Row from '../common/Row';
import Text from '../common/Text';

/** `row` is an element of `parseRoster`'s `unparsedRows`. */
export default function UnparsedRow({ row: { text, reason, conflictingDate } }) {
    const values = conflictingDate && {
        date: formatInlineDate(conflictingDate, 'dayMonthYear'),
        weekday: formatDate(conflictingDate, 'weekdayLong'),
    };
    return (
        <Row accessible icon={TextSearch}>
            <Text numberOfLines={3}>{isolateText(text)}</Text>
            <Text variant="caption">{t(`roster.reasons.${reason}`, values)}</Text>
        </Row>
    );
}
