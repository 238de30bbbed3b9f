import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import ErrorCaption from './ErrorCaption';

export default function FieldError({ message, ...props }) {
    useAnnouncement(message);
    return <ErrorCaption role="alert" icon={CircleAlert} message={message} {...props} />;
}
