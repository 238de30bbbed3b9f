import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { t } from '../../i18n';
import Box from '../common/Box';
import BrandMark from '../common/BrandMark';
import Text from '../common/Text';
import LanguageButton from './LanguageButton';

/** On a short screen the brand shares one line with the language button, so that the form fits without scrolling. */
export default function BrandHeader() {
    const isShortWindow = useIsShortWindow();

    if (isShortWindow) {
        return (
            <Box gap="s" marginTop="s">
                <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="m">
                    <BrandMark size={44} />
                    <Text variant="display" role="heading" style={{ flexGrow: 1 }}>
                        {t('common.appName')}
                    </Text>
                    <LanguageButton />
                </Box>
                <Text color="textSecondary">{t('auth.tagline')}</Text>
            </Box>
        );
    }

    return (
        <Box alignItems="center" marginBottom="s">
            <LanguageButton alignSelf="flex-end" />
            <BrandMark />
            <Text variant="hero" role="heading" marginTop="m">
                {t('common.appName')}
            </Text>
            <Text color="textSecondary" textAlign="center" style={{ maxWidth: 260 }}>
                {t('auth.tagline')}
            </Text>
        </Box>
    );
}
