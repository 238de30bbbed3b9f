import { memo } from 'react';

import { isRightToLeft } from '../../i18n';
import { formatDate } from '../../i18n/format';
import GridText from '../common/GridText';

function WeekdayName({ date, style }) {
    return (
        <GridText color="textSecondary" style={[{ fontSize: isRightToLeft() ? 11 : 12, lineHeight: 18 }, style]}>
            {formatDate(date, 'weekday')}
        </GridText>
    );
}

export default memo(WeekdayName);
