// The library calls these components as plain functions and draws the result to a bitmap, so they cannot use hooks
// or return null or a fragment. That bitmap is always laid out left to right, so Row and Column mirror it for Arabic.
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { buildMarkSvg, buildShiftIconSvg } from './widgetIcons';

const MEDIUM_MIN_WIDTH = 250;
const REGULAR_MIN_HEIGHT = 160;
/** The base name of the font file that app.json gives the widget. It has no Arabic glyphs. */
const SERIF_FONT = 'Newsreader_600SemiBold';

const TEXT_VARIANTS = {
    display: { fontSize: 26, isSerif: true, colorName: 'textPrimary' },
    title: { fontSize: 21, isSerif: true, colorName: 'textPrimary' },
    times: { fontSize: 14, fontWeight: '600', colorName: 'textPrimary' },
    caption: { fontSize: 12, colorName: 'textSecondary' },
    label: { fontSize: 11, fontWeight: '600', colorName: 'textSecondary' },
};

function Label({ theme, variant, text, maxLines = 1 }) {
    const { fontSize, fontWeight, isSerif, colorName } = TEXT_VARIANTS[variant];
    const serifStyle = theme.isRightToLeft ? { fontWeight: '600' } : { fontFamily: SERIF_FONT };
    return (
        <TextWidget
            text={variant === 'label' ? text.toUpperCase() : text}
            maxLines={maxLines}
            truncate="END"
            // The widget cannot grow or scroll, so scaled text would push the next shift out of it.
            allowFontScaling={false}
            style={{
                fontSize,
                color: theme.colors[colorName],
                textAlign: theme.isRightToLeft ? 'right' : 'left',
                ...(isSerif ? serifStyle : { fontWeight }),
            }}
        />
    );
}

function Row({ theme, style, children }) {
    return (
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', ...style }}>
            {theme.isRightToLeft ? [...children].reverse() : children}
        </FlexWidget>
    );
}

function Column({ theme, style, children }) {
    const alignItems = theme.isRightToLeft ? 'flex-end' : 'flex-start';
    return <FlexWidget style={{ width: 'match_parent', alignItems, ...style }}>{children}</FlexWidget>;
}

function Spacer() {
    return <FlexWidget style={{ flex: 1 }} />;
}

function Chip({ theme, card }) {
    const { background, foreground } = theme.colors.chips[card.type];
    return (
        <Row theme={theme} style={{ height: 22, paddingHorizontal: 6, borderRadius: 7, backgroundColor: background }}>
            <SvgWidget
                svg={buildShiftIconSvg(card.type, foreground)}
                style={{ width: 12, height: 12, marginHorizontal: 2 }}
            />
            <TextWidget
                text={card.chipLabel}
                allowFontScaling={false}
                style={{ fontSize: 11, fontWeight: '700', color: foreground, marginHorizontal: 2 }}
            />
        </Row>
    );
}

function Card({ theme, card }) {
    return (
        <Column theme={theme}>
            <Label theme={theme} variant={theme.isCompact ? 'times' : 'title'} text={card.title} />
            <Label theme={theme} variant="times" text={card.times} />
            {card.department ? <Label theme={theme} variant="caption" text={card.department} /> : null}
        </Column>
    );
}

function SmallLayout({ theme, content: { today, next } }) {
    const dividerStyle = { width: 'match_parent', height: 1, backgroundColor: theme.colors.border };
    return (
        <Column theme={theme} style={{ height: 'match_parent' }}>
            <Row theme={theme} style={{ width: 'match_parent', height: 22 }}>
                <Label theme={theme} variant="label" text={today.heading} />
                <Spacer />
                {today.card && <Chip theme={theme} card={today.card} />}
            </Row>
            <Spacer />
            {today.card ? (
                <Card theme={theme} card={today.card} />
            ) : (
                <Label theme={theme} variant="display" text={today.emptyText} maxLines={2} />
            )}
            <Spacer />
            <FlexWidget style={{ ...dividerStyle, marginBottom: theme.isCompact ? 2 : 7 }} />
            {theme.isCompact && next.card ? (
                <Label theme={theme} variant="caption" text={next.heading} />
            ) : (
                <Label theme={theme} variant="caption" text={next.summary} maxLines={2} />
            )}
        </Column>
    );
}

function MediumColumn({ theme, column: { heading, card, emptyText }, emptyVariant }) {
    return (
        <Column theme={theme} style={{ flex: 1, width: 0, height: 'match_parent' }}>
            <Label theme={theme} variant="label" text={heading} />
            <Spacer />
            {card ? (
                <Chip theme={theme} card={card} />
            ) : (
                <Label theme={theme} variant={emptyVariant} text={emptyText} maxLines={2} />
            )}
            <Spacer />
            {card && <Card theme={theme} card={card} />}
        </Column>
    );
}

function MediumLayout({ theme, content: { today, next } }) {
    const dividerStyle = { width: 1, height: 'match_parent', backgroundColor: theme.colors.border };
    return (
        <Row theme={theme} style={{ width: 'match_parent', height: 'match_parent' }}>
            <MediumColumn theme={theme} column={today} emptyVariant="display" />
            <FlexWidget style={{ ...dividerStyle, marginHorizontal: 16 }} />
            <MediumColumn theme={theme} column={next} emptyVariant="caption" />
        </Row>
    );
}

function MessageLayout({ theme, content }) {
    return (
        <Column theme={theme} style={{ height: 'match_parent' }}>
            <SvgWidget svg={buildMarkSvg(theme.colors)} style={{ width: 36, height: 36 }} />
            <Spacer />
            <Label theme={theme} variant="title" text={content.message} maxLines={3} />
        </Column>
    );
}

/** `width` and `height` are in dp. The launcher and the user choose them, so they select the layout. */
export default function AndroidWidget({ content, colors, width, height }) {
    const theme = { colors, isRightToLeft: content.isRightToLeft, isCompact: height < REGULAR_MIN_HEIGHT };
    const ScheduleLayout = width < MEDIUM_MIN_WIDTH ? SmallLayout : MediumLayout;
    const Layout = content.message ? MessageLayout : ScheduleLayout;
    return (
        <FlexWidget
            clickAction="OPEN_APP"
            accessibilityLabel={content.accessibilityLabel}
            style={{
                width: 'match_parent',
                height: 'match_parent',
                paddingHorizontal: 14,
                paddingVertical: theme.isCompact ? 8 : 14,
                borderRadius: 24,
                backgroundColor: colors.surface,
            }}
        >
            <Layout theme={theme} content={content} />
        </FlexWidget>
    );
}
