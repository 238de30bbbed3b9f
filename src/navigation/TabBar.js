import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import Box from '../components/common/Box';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../hooks/useTabBarInset';
import { t } from '../i18n';

const TAB_ICONS = { Calendar: CalendarDays, Attendance: Fingerprint, Stats: ChartColumn, Vacation: TreePalm };
const SHADOW_STYLE = { boxShadow: '0 6px 18px rgba(34, 25, 19, 0.14)' };

export default function TabBar({ state, navigation }) {
    const bottom = useTabBarOffset();

    function handleTabPress(route) {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name, route.params);
    }

    return (
        <Box
            role="tablist"
            position="absolute"
            start={16}
            end={16}
            bottom={bottom}
            height={TAB_BAR_HEIGHT}
            flexDirection="row"
            padding="xs"
            borderRadius="full"
            borderWidth={1}
            borderColor="floatingBorder"
            backgroundColor="surface"
            style={SHADOW_STYLE}
        >
            {state.routes.map((route, index) => {
                const isSelected = index === state.index;
                const color = isSelected ? 'textPrimary' : 'textSecondary';
                const label = t(`common.tabs.${route.name}`);
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        label={label}
                        aria-selected={isSelected}
                        onPress={() => handleTabPress(route)}
                        flex={1}
                        alignItems="center"
                        justifyContent="center"
                        borderRadius="full"
                        backgroundColor={isSelected ? 'surfaceInset' : 'transparent'}
                    >
                        <Icon icon={TAB_ICONS[route.name]} size={22} color={color} />
                        <Text
                            variant={isSelected ? 'control' : 'caption'}
                            fontSize={11.5}
                            lineHeight={19}
                            color={color}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.1}
                        >
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </Box>
    );
}
