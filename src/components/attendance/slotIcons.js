import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';

export const SLOT_ICONS = { morning: Sunrise, evening: Sunset };
