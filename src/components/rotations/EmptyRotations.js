import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';

import { t } from '../../i18n';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

/** `children` holds further actions. */
export default function EmptyRotations({ addVariant = 'primary', onAddPress, children }) {
    return (
        <EmptyState
            icon={CalendarRange}
            title={t('rotations.empty.title')}
            message={t('rotations.empty.message')}
            flexGrow={1}
            justifyContent="center"
        >
            <Button icon={Plus} label={t('rotations.add')} variant={addVariant} onPress={onAddPress} />
            {children}
        </EmptyState>
    );
}
