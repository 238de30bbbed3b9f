import { useTheme } from '@shopify/restyle';
import { ActivityIndicator } from 'react-native';

import { t } from '../../i18n';

export default function Spinner({ color = 'textSecondary', size = 'small' }) {
    const { colors } = useTheme();
    return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
