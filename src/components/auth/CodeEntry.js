import { useCountdown } from '../../hooks/useCountdown';
import { t } from '../../i18n';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from '../common/Box';
import Button from '../common/Button';
import CodeField from '../common/CodeField';
import Text from '../common/Text';

/** Returns m:ss, or h:mm:ss for the wait after the daily limit. */
function formatCountdown(totalSeconds) {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = String(Math.floor(totalSeconds / 60) % 60);
    const seconds = String(totalSeconds % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** The code field with its resend countdown. `resendAt` is in epoch milliseconds. */
export default function CodeEntry({ resendAt, onResendPress, ...fieldProps }) {
    const remainingSeconds = useCountdown(resendAt);
    return (
        <Box>
            <CodeField label={t('auth.code.label')} isNumeric autoFocus {...fieldProps} />
            <Box
                flexDirection="row"
                flexWrap="wrap"
                alignItems="center"
                alignContent="center"
                justifyContent="space-between"
                columnGap="s"
                minHeight={MIN_TARGET_SIZE}
            >
                <Text variant="caption">{t('auth.code.lifetime')}</Text>
                {remainingSeconds > 0 ? (
                    <Text variant="caption" isTabular>
                        {t('auth.code.resendIn', { time: formatCountdown(remainingSeconds) })}
                    </Text>
                ) : (
                    <Button
                        label={t('auth.code.resend')}
                        variant="text"
                        isCompact
                        paddingHorizontal="none"
                        onPress={onResendPress}
                    />
                )}
            </Box>
        </Box>
    );
}
