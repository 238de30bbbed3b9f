import Check from 'lucide-react-native/icons/check';

import { useServices } from '../../hooks/useServices';
import Box from './Box';
import Icon from './Icon';
import Row from './Row';

/** A Row that toggles when pressed anywhere. The thumb's side and its tick show the state without colour. */
export default function SwitchRow({ isOn, onChange, ...props }) {
    const { haptics } = useServices();

    function handlePress() {
        haptics.playSelection();
        onChange(!isOn);
    }

    const track = (
        <Box
            width={48}
            height={28}
            padding="xs"
            borderRadius="full"
            alignItems={isOn ? 'flex-end' : 'flex-start'}
            backgroundColor={isOn ? 'selected' : 'surfaceInset'}
        >
            <Box
                width={20}
                height={20}
                alignItems="center"
                justifyContent="center"
                borderRadius="full"
                backgroundColor={isOn ? 'onSelected' : 'textSecondary'}
            >
                {isOn && <Icon icon={Check} size={12} strokeWidth={3} color="selected" />}
            </Box>
        </Box>
    );

    return (
        <Row role="switch" aria-checked={isOn} hasChevron={false} onPress={handlePress} trailing={track} {...props} />
    );
}
