import { t } from '../../i18n';
import Button from './Button';
import ChoiceRow from './ChoiceRow';
import Dialog from './Dialog';
import Row from './Row';
import RowGroup from './RowGroup';

/** `options` is `[{ value, ...rowProps }]`. With `selectedValue` the rows are radio buttons, else a menu. */
export default function ChoiceDialog({ options, selectedValue, onClose, ...props }) {
    const handleDismiss = () => onClose(undefined);
    return (
        <Dialog
            onDismiss={handleDismiss}
            footer={<Button label={t('common.cancel')} variant="neutral" onPress={handleDismiss} />}
            {...props}
        >
            <RowGroup>
                {options.map(({ value, ...rowProps }) =>
                    selectedValue === undefined ? (
                        <Row key={String(value)} hasChevron={false} onPress={() => onClose(value)} {...rowProps} />
                    ) : (
                        <ChoiceRow
                            key={String(value)}
                            isChecked={value === selectedValue}
                            onPress={() => onClose(value)}
                            {...rowProps}
                        />
                    ),
                )}
            </RowGroup>
        </Dialog>
    );
}
