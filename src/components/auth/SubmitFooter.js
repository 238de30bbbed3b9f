import CloudOff from 'lucide-react-native/icons/cloud-off';

import { formatError } from '../../i18n/format';
import Button from '../common/Button';
import Notice from '../common/Notice';

/** The button of a `useRequest`. Its error sits above the button, where no keyboard or scroll position hides it. */
export default function SubmitFooter({ request: { error, isRunning }, errorAction, ...buttonProps }) {
    return (
        <>
            {error && (
                <Notice
                    tone="danger"
                    icon={error.code === 'offline' ? CloudOff : undefined}
                    message={formatError(error)}
                    action={errorAction}
                    maxFontSizeMultiplier={1.4}
                />
            )}
            <Button isLoading={isRunning} {...buttonProps} />
        </>
    );
}
