import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { t } from '../../i18n';
import { formatDate, formatShiftType, formatTimeRange } from '../../i18n/format';
import Notice from '../common/Notice';

export default function OverlapNotice({ overlappingShift: shift }) {
    return (
        <Notice
            tone="danger"
            icon={TriangleAlert}
            title={t('shifts.overlap', { type: formatShiftType(shift.type) })}
            message={t('shifts.dateAndTimes', { date: formatDate(shift.date), times: formatTimeRange(shift) })}
        />
    );
}
