import { createStackNavigator } from '@react-navigation/stack';

import InternshipStep from '../../components/onboarding/InternshipStep';
import NameStep from '../../components/onboarding/NameStep';
import RotationsStep from '../../components/onboarding/RotationsStep';
import RotationEditor from '../../components/rotations/RotationEditor';
import { getDefaultInternshipStart } from '../../domain/internship';
import { PROFILE_DEFAULTS } from '../../domain/profile';
import { useToday } from '../../hooks/useClock';
import { useDraftRotationPlan } from '../../hooks/useDraftRotationPlan';
import { useProfileForm } from '../../hooks/useProfileForm';
import { renderScreenLayout, useStackOptions } from '../../navigation/screenOptions';

const Stack = createStackNavigator();

/** The steps are routes, so Android's back button and the iOS back swipe return to the previous one. */
export default function OnboardingScreen() {
    const { screenOptions, editorOptions } = useStackOptions();
    const today = useToday();
    const plan = useDraftRotationPlan();
    const form = useProfileForm({
        displayName: '',
        programme: null,
        internshipStart: getDefaultInternshipStart(today),
        vacationAllowance: PROFILE_DEFAULTS.vacationAllowance,
    });

    return (
        <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
            <Stack.Screen name="NameStep">
                {({ navigation }) => <NameStep form={form} onComplete={() => navigation.navigate('InternshipStep')} />}
            </Stack.Screen>
            <Stack.Screen name="InternshipStep">
                {({ navigation }) => (
                    <InternshipStep form={form} plan={plan} onComplete={() => navigation.navigate('RotationsStep')} />
                )}
            </Stack.Screen>
            <Stack.Screen name="RotationsStep">
                {({ navigation }) => (
                    <RotationsStep
                        form={form}
                        plan={plan}
                        onEditBlock={(block) => navigation.navigate('DraftRotationEditor', { block })}
                    />
                )}
            </Stack.Screen>
            <Stack.Screen name="DraftRotationEditor" options={editorOptions}>
                {({ route }) => <RotationEditor plan={plan} block={route.params.block} />}
            </Stack.Screen>
        </Stack.Navigator>
    );
}
