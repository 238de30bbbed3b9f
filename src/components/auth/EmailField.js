import { t } from '../../i18n';
import FormTextField from '../common/FormTextField';

export default function EmailField(props) {
    return (
        <FormTextField
            name="email"
            label={t('auth.email')}
            placeholder={t('auth.emailPlaceholder')}
            inputMode="email"
            autoComplete="email"
            // Password managers pair the password with the field marked as the user name.
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            isInset
            isLeftToRight
            {...props}
        />
    );
}
