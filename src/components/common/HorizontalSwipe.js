import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { isRightToLeft } from '../../i18n';

const ACTIVATION_DISTANCE = 20;
const STEP_DISTANCE = 48;

/** Calls `onStep` with 1 for a swipe against the reading direction and -1 for one along it. */
export default function HorizontalSwipe({ onStep, style, children }) {
    const gesture = Gesture.Pan()
        .withTestId('horizontal-swipe')
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onEnd(({ translationX }, isSuccess) => {
            if (isSuccess && Math.abs(translationX) >= STEP_DISTANCE) {
                onStep(Math.sign(isRightToLeft() ? translationX : -translationX));
            }
        });

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={style}>
                {children}
            </View>
        </GestureDetector>
    );
}
