import Lock from 'lucide-react-native/icons/lock';

import { t } from '../../i18n';
import Notice from '../common/Notice';

export default function GroupPrivacyNotice() {
    return <Notice icon={Lock} message={t('group.privacy')} />;
}
