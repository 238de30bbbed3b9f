import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Sun from 'lucide-react-native/icons/sun';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';

import { t } from '../../i18n';
import Box from '../common/Box';
import Icon from '../common/Icon';
import Text from '../common/Text';

const FEATURES = [
    { name: 'shifts', icon: Sun, background: 'dayContainer', foreground: 'onDay' },
    { name: 'clockIns', icon: Fingerprint, background: 'dayWorkContainer', foreground: 'onDayWork' },
    { name: 'vacation', icon: TreePalm, background: 'vacationContainer', foreground: 'onVacation' },
    { name: 'colleagues', icon: Users, background: 'primaryContainer', foreground: 'primary' },
];

export default function FeatureList() {
    return (
        <Box gap="m" paddingHorizontal="xs" paddingVertical="s">
            {FEATURES.map(({ name, icon, background, foreground }) => (
                <Box key={name} flexDirection="row" alignItems="center" gap="m">
                    <Box padding="s" borderRadius="field" backgroundColor={background}>
                        <Icon icon={icon} color={foreground} />
                    </Box>
                    <Text color="textSecondary" flex={1}>
                        {t(`onboarding.features.${name}`)}
                    </Text>
                </Box>
            ))}
        </Box>
    );
}
