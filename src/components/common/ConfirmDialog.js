import { t } from '../../i18n';
import Button from './Button';
import Dialog from './Dialog';

export default function ConfirmDialog({
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive = false,
    onClose,
    ...props
}) {
    const footer = (
        <>
            <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onClose(true)} />
            <Button label={cancelLabel} variant="neutral" onPress={() => onClose(false)} />
        </>
    );
    return <Dialog footer={footer} onDismiss={() => onClose(undefined)} {...props} />;
}
