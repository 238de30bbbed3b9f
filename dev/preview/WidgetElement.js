import { Children } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

function toCssStyle({ width, height, flex, paddingHorizontal, paddingVertical, marginHorizontal, ...style } = {}) {
    const toCssSize = (size) => (size === 'match_parent' ? '100%' : size);
    return {
        boxSizing: 'border-box',
        flex: flex ?? 'none',
        maxWidth: '100%',
        width: toCssSize(width),
        height: toCssSize(height),
        paddingInline: paddingHorizontal,
        paddingBlock: paddingVertical,
        marginInline: marginHorizontal,
        ...style,
    };
}

/** Draws an element of the real Android widget layout with CSS, which approximates Android's LinearLayout. */
export default function WidgetElement({ element: { type, props } }) {
    const style = toCssStyle(props.style);
    if (type === TextWidget) {
        const clampStyle = { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: props.maxLines };
        return (
            <div dir="auto" style={{ ...style, ...clampStyle, overflow: 'hidden', lineHeight: 1.35 }}>
                {props.text}
            </div>
        );
    }
    if (type === SvgWidget) {
        return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`} style={style} />;
    }
    if (type === FlexWidget) {
        return (
            <div style={{ display: 'flex', flexDirection: 'column', ...style }}>
                {Children.toArray(props.children).map((child) => (
                    <WidgetElement key={child.key} element={child} />
                ))}
            </div>
        );
    }
    return <WidgetElement element={type(props)} />;
}
