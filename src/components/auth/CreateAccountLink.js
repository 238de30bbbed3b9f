import { useKeyboardState } from 'react-native-keyboard-controller';

import { t } from '../../i18n';
import Box from '../common/Box';
import Button from '../common/Button';
import Text from '../common/Text';

/** Hidden while the keyboard is open, when a small screen has little room left for the form. */
export default function CreateAccountLink({ onPress }) {
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    if (isKeyboardVisible) {
        return null;
    }
    return (
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="center">
            <Text variant="control" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {t('auth.newHere')}
            </Text>
            <Button
                label={t('auth.createAccount.title')}
                variant="text"
                isCompact
                paddingHorizontal="xs"
                maxFontSizeMultiplier={1.4}
                onPress={onPress}
            />
        </Box>
    );
}
