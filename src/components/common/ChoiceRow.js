import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import Icon from './Icon';
import Row from './Row';

const ICONS = {
    radio: { checked: CircleCheck, unchecked: Circle },
    checkbox: { checked: SquareCheck, unchecked: Square },
};

/** A Row that is a radio button or, with `role="checkbox"`, a checkbox. */
export default function ChoiceRow({ role = 'radio', isChecked, ...props }) {
    const icon = isChecked ? ICONS[role].checked : ICONS[role].unchecked;
    return (
        <Row
            role={role}
            aria-checked={isChecked}
            hasChevron={false}
            trailing={<Icon icon={icon} size={22} color={isChecked ? 'primary' : 'textSecondary'} />}
            {...props}
        />
    );
}
