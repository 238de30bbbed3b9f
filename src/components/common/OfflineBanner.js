import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import Notice from './Notice';

export default function OfflineBanner() {
    const isOffline = useUserState((state) => state.isOffline);
    if (!isOffline) {
        return null;
    }
    return (
        <Notice
            icon={CloudOff}
            message={t('common.offline')}
            isAnnounced
            maxFontSizeMultiplier={1.3}
            marginHorizontal="l"
            marginBottom="s"
            paddingTop="s"
            paddingBottom="s"
        />
    );
}
