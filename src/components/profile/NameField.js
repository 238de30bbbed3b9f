import { MAX_NAME_LENGTH } from '../../domain/recordSchemas';
import { t } from '../../i18n';
import FormTextField from '../common/FormTextField';

export default function NameField(props) {
    return (
        <FormTextField
            name="displayName"
            label={t('onboarding.name')}
            hint={t('onboarding.nameHint')}
            characterLimit={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="done"
            {...props}
        />
    );
}
