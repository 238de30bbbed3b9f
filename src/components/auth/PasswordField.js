import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { t } from '../../i18n';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';

/** `isNew` states the minimum length and lets the phone's password manager suggest a password. */
export default function PasswordField({ isNew = false, ...props }) {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextField
            name="password"
            label={t('auth.password')}
            hint={isNew ? t('auth.passwordHint') : undefined}
            secureTextEntry={!isVisible}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            isInset
            isLeftToRight
            trailing={
                <IconButton
                    icon={isVisible ? EyeOff : Eye}
                    variant="plain"
                    label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
                    onPress={() => setIsVisible(!isVisible)}
                    marginHorizontal="xs"
                />
            }
            {...props}
        />
    );
}
