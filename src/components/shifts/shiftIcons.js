import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import TreePalm from 'lucide-react-native/icons/tree-palm';

export const SHIFT_ICONS = { day: Sun, night: Moon, dayWork: BriefcaseMedical, vacation: TreePalm };
