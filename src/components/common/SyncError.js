import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { useSyncErrorText } from '../../hooks/useSyncErrorText';
import ErrorCaption from './ErrorCaption';

/** Shown on a row while the server refuses any of `recordIds`. */
export default function SyncError({ recordIds, ...props }) {
    const message = useSyncErrorText(recordIds);
    return <ErrorCaption icon={CloudAlert} message={message} marginTop="xs" {...props} />;
}
