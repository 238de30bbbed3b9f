import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import Row from '../common/Row';

/** A row that shows the selected one of `options` (`[{ value, title }]`) and opens a dialog to change it. */
export default function SettingChoiceRow({ icon, title, message, options, value, onChange }) {
    const dialog = useDialog();
    const choice = useAction(async () => {
        const newValue = await dialog.choose({ title, message, options, selectedValue: value });
        if (newValue !== undefined) {
            await onChange(newValue);
        }
    });
    const selectedOption = options.find((option) => option.value === value);

    return <Row icon={icon} title={title} value={selectedOption.title} onPress={choice.run} />;
}
