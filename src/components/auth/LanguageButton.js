import Languages from 'lucide-react-native/icons/languages';

import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { LANGUAGES, getLanguage, t } from '../../i18n';
import Button from '../common/Button';

/** Names the other language in its own script, for a user who cannot read the current one. */
export default function LanguageButton(props) {
    const session = useSession();
    const otherLanguage = LANGUAGES.find((language) => language !== getLanguage());
    const languageChange = useAction(() => session.setLanguage(otherLanguage));
    return (
        <Button
            label={t(`settings.languages.${otherLanguage}`)}
            icon={Languages}
            variant="text"
            isCompact
            onPress={languageChange.run}
            {...props}
        />
    );
}
