import { createBox } from '@shopify/restyle';
import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PressableBox = createBox(Animated.createAnimatedComponent(Pressable));

/** A pressable Box that shrinks and fades while pressed. `label` is what a screen reader announces. */
export default function Touchable({ label, role = 'button', disabled = false, style, ...props }) {
    const [isPressed, setIsPressed] = useState(false);
    const isMotionReduced = useReducedMotion();
    const feedbackStyle = {
        opacity: disabled ? 0.45 : isPressed ? 0.75 : 1,
        transform: [{ scale: isPressed && !isMotionReduced ? 0.97 : 1 }],
        transitionProperty: ['opacity', 'transform'],
        transitionDuration: 100,
    };

    return (
        <PressableBox
            role={role}
            aria-label={label}
            disabled={disabled}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={[feedbackStyle, style]}
            {...props}
        />
    );
}
