import { isolateLeftToRight } from '../../i18n/format';
import Text from '../common/Text';

const MINUS_SIGN = '\u2212';
const NEGATIVE_PROPS_BY_VARIANT = {
    hero: { color: 'danger', fontFamily: 'Newsreader_700Bold' },
    bodyStrong: { color: 'danger' },
};

export function formatRemainingCount(count) {
    return count < 0 ? isolateLeftToRight(`${MINUS_SIGN}${-count}`) : String(count);
}

/** The figure of a balance. A negative one is bold and has a minus sign, so it does not depend on its colour. */
export default function RemainingCount({ count, variant }) {
    return (
        <Text variant={variant} {...(count < 0 && NEGATIVE_PROPS_BY_VARIANT[variant])}>
            {formatRemainingCount(count)}
        </Text>
    );
}
