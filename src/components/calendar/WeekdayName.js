import { memo } from 'react';

import { isRightToLeft } from '../../i18n';
import { formatDate } from '../../i18n/format';
import Text from '../common/Text';

function WeekdayName({ date }) {
    return (
        <Text
            variant="label"
            fontSize={isRightToLeft() ? 11 : 12}
            textTransform="none"
            letterSpacing={0}
            textAlign="center"
            maxFontSizeMultiplier={1.1}
        >
            {formatDate(date, 'weekday')}
        </Text>
    );
}

export default memo(WeekdayName);
