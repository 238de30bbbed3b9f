import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary } from 'react-error-boundary';

import { t } from '../../i18n';
import Box from './Box';
import Button from './Button';
import EmptyState from './EmptyState';

function ErrorFallback({ resetErrorBoundary, onBackPress }) {
    return (
        <Box flex={1} justifyContent="center" backgroundColor="background">
            <EmptyState icon={TriangleAlert} title={t('common.crash.title')} message={t('common.crash.message')}>
                <Button label={t('common.retry')} minWidth={180} onPress={resetErrorBoundary} />
                {onBackPress && <Button label={t('common.back')} variant="text" onPress={onBackPress} />}
            </EmptyState>
        </Box>
    );
}

/** Contains a render error to one screen, so that the rest of the app stays usable. */
export default function ScreenErrorBoundary({ onBackPress, children }) {
    return (
        <ErrorBoundary fallbackRender={(props) => <ErrorFallback {...props} onBackPress={onBackPress} />}>
            {children}
        </ErrorBoundary>
    );
}
