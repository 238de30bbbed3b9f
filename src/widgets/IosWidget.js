import { HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
    accessibilityElement,
    accessibilityLabel,
    background,
    containerBackground,
    cornerRadius,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    minimumScaleFactor,
    monospacedDigit,
    multilineTextAlignment,
    padding,
    textCase,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The 'widget' directive compiles this function to a string that runs in the widget extension. There, only the
 * @expo/ui names are in scope, so every helper and constant is declared inside and no Babel helper may be needed.
 */
export default function IosWidget({ content, palettes }, environment) {
    'widget';

    // WidgetKit's placeholder has no props.
    if (!content) {
        return <Image systemName="circle.lefthalf.filled" modifiers={[containerBackground('#00000000', 'widget')]} />;
    }

    const SYMBOL_NAMES = { day: 'sun.max', night: 'moon', dayWork: 'cross.case' };
    const colors = palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
    // A tinted home screen draws every opaque colour in one tint, so a filled chip would hide its own text.
    const isTinted = ['accented', 'vibrant'].includes(environment.widgetRenderingMode);
    // The app's language can differ from the system's, so the layout is mirrored here.
    const alignment = content.isRightToLeft ? 'trailing' : 'leading';
    const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });

    const TEXT_STYLES = {
        display: [font({ size: 28, weight: 'semibold', design: 'serif' }), foregroundStyle(colors.textPrimary)],
        title: [font({ size: 22, weight: 'semibold', design: 'serif' }), foregroundStyle(colors.textPrimary)],
        times: [font({ size: 14, weight: 'semibold' }), monospacedDigit(), foregroundStyle(colors.textPrimary)],
        caption: [font({ size: 12 }), foregroundStyle(colors.textSecondary)],
        label: [font({ size: 11, weight: 'semibold' }), textCase('uppercase'), foregroundStyle(colors.textSecondary)],
    };

    function renderText(text, variant, lineCount = 1) {
        const fitModifiers = [lineLimit(lineCount), minimumScaleFactor(0.75), multilineTextAlignment(alignment)];
        return <Text modifiers={TEXT_STYLES[variant].concat(fitModifiers)}>{text}</Text>;
    }

    function renderRow(children, spacing, modifiers = []) {
        return (
            <HStack spacing={spacing} modifiers={modifiers}>
                {content.isRightToLeft ? children.slice().reverse() : children}
            </HStack>
        );
    }

    function renderColumn(children) {
        return (
            <VStack alignment={alignment} spacing={2} modifiers={[fillFrame]}>
                {children}
            </VStack>
        );
    }

    function renderChip({ type, chipLabel }) {
        const chipColors = colors.chips[type];
        const icon = <Image systemName={SYMBOL_NAMES[type]} size={10} />;
        const label = <Text modifiers={[font({ size: 11, weight: 'bold' })]}>{chipLabel}</Text>;
        return renderRow([icon, label], 3, [
            foregroundStyle(chipColors.foreground),
            padding({ horizontal: 8 }),
            frame({ height: 22 }),
            background(isTinted ? '#00000000' : chipColors.background),
            cornerRadius(7),
        ]);
    }

    function renderCard({ title, times, department }) {
        return [
            renderText(title, 'title'),
            renderText(times, 'times'),
            department ? renderText(department, 'caption') : [],
        ];
    }

    function renderDivider(size) {
        return <Rectangle modifiers={[foregroundStyle(colors.border), frame(size)]} />;
    }

    function renderSmall({ today, next }) {
        const header = [renderText(today.heading, 'label'), <Spacer key="gap" minLength={4} />];
        return renderColumn([
            renderRow(today.card ? header.concat(renderChip(today.card)) : header, 0),
            <Spacer key="top" minLength={0} />,
            today.card ? renderCard(today.card) : renderText(today.emptyText, 'display'),
            <Spacer key="bottom" minLength={0} />,
            renderDivider({ height: 1 }),
            <ZStack key="next" modifiers={[padding({ top: 4 })]}>
                {renderText(next.summary, 'caption', 2)}
            </ZStack>,
        ]);
    }

    function renderMediumColumn({ heading, card, emptyText }, emptyVariant) {
        return renderColumn([
            renderText(heading, 'label'),
            <Spacer key="top" minLength={0} />,
            card ? renderChip(card) : renderText(emptyText, emptyVariant, 2),
            <Spacer key="bottom" minLength={0} />,
            card ? renderCard(card) : [],
        ]);
    }

    function renderMedium({ today, next }) {
        return renderRow(
            [renderMediumColumn(today, 'display'), renderDivider({ width: 1 }), renderMediumColumn(next, 'caption')],
            16,
        );
    }

    function renderMessage({ message }) {
        const markModifiers = [
            frame({ width: 36, height: 36 }),
            background(isTinted ? '#00000000' : colors.inverseSurface),
            cornerRadius(10),
        ];
        return renderColumn([
            <Image
                key="mark"
                systemName="circle.lefthalf.filled"
                size={20}
                color={colors.inverseAccent}
                modifiers={markModifiers}
            />,
            <Spacer key="gap" minLength={0} />,
            renderText(message, 'title', 3),
        ]);
    }

    const renderSchedule = environment.widgetFamily === 'systemSmall' ? renderSmall : renderMedium;
    // Before iOS 17 the system adds no content margins and ignores containerBackground.
    const legacyModifiers = environment.widgetContentMargins ? [] : [padding({ all: 16 }), background(colors.surface)];
    return (
        <ZStack
            modifiers={legacyModifiers.concat([
                containerBackground(colors.surface, 'widget'),
                accessibilityElement('ignore'),
                accessibilityLabel(content.accessibilityLabel),
            ])}
        >
            {content.message ? renderMessage(content) : renderSchedule(content)}
        </ZStack>
    );
}
