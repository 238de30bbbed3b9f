import { zodResolver } from '@hookform/resolvers/zod';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { MAX_DEPARTMENT_LENGTH, rotationBlockSchema } from '../../domain/recordSchemas';
import { mergeRotationEdit, suggestRotationRange } from '../../domain/rotationEdits';
import { listTemplateDepartments } from '../../domain/rotationTemplates';
import { findOverlappingBlock } from '../../domain/rotations';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRotationCommands } from '../../hooks/useRotationCommands';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDateRange, formatDepartment } from '../../i18n/format';
import { parseDepartment } from '../../i18n/rotationFormat';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import StackScreen from '../common/StackScreen';
import RotationDateRows from './RotationDateRows';

const formSchema = rotationBlockSchema
    .pick({ department: true, startDate: true, endDate: true })
    .refine(({ startDate, endDate }) => startDate <= endDate, { path: ['endDate'], error: 'rotations.endBeforeStart' });

/** Edits `block` of `plan`, or adds a block if there is none. */
export default function RotationEditor({ plan, block }) {
    const { createUuid } = useServices();
    const dialog = useDialog();
    const { saveBlock, deleteBlock } = useRotationCommands(plan);
    const [initialBlock] = useState(
        () => block ?? { id: createUuid(), department: '', ...suggestRotationRange(plan.blocks, plan.internshipStart) },
    );
    const form = useForm({
        resolver: zodResolver(formSchema),
        mode: 'onChange',
        defaultValues: { ...initialBlock, department: formatDepartment(initialBlock.department) },
    });
    const { isDirty, errors } = form.formState;
    const values = useWatch({ control: form.control });
    const leaveScreen = useDiscardGuard(isDirty);
    const overlappingBlock = !errors.endDate && findOverlappingBlock(values, plan.blocks);

    function setFields(fields) {
        for (const [name, value] of Object.entries(fields)) {
            form.setValue(name, value, { shouldDirty: true });
        }
        form.trigger(Object.keys(fields));
    }

    async function handleDepartmentListPress() {
        const options = listTemplateDepartments()
            .map(formatDepartment)
            .map((name) => ({ value: name, title: name }));
        const department = await dialog.choose({
            title: t('rotations.department'),
            options,
            selectedValue: values.department,
        });
        if (department) {
            setFields({ department });
        }
    }

    const save = useAction(
        form.handleSubmit(async (fields) => {
            const editedValues = { ...fields, department: parseDepartment(fields.department) };
            if (await saveBlock(mergeRotationEdit(plan.blocks, initialBlock, editedValues))) {
                leaveScreen();
            }
        }),
    );
    const deletion = useAction(async () => {
        await deleteBlock(block);
        leaveScreen();
    });

    return (
        <StackScreen
            isModal
            title={t(block ? 'rotations.editTitle' : 'rotations.newTitle')}
            actions={block && <IconButton icon={Trash} label={t('rotations.delete')} onPress={deletion.run} />}
            footer={<Button label={t('rotations.save')} onPress={() => save.run()} />}
        >
            <FormTextField
                control={form.control}
                name="department"
                label={t('rotations.department')}
                placeholder={t('rotations.departmentPlaceholder')}
                characterLimit={MAX_DEPARTMENT_LENGTH}
                autoCapitalize="words"
                returnKeyType="done"
                trailing={
                    <IconButton
                        variant="plain"
                        icon={ChevronDown}
                        label={t('rotations.chooseDepartment')}
                        onPress={handleDepartmentListPress}
                        marginEnd="xs"
                    />
                }
            />
            <RotationDateRows range={values} onChange={setFields} />
            <FieldError message={errors.endDate && t(errors.endDate.message)} paddingHorizontal="xs" />
            {overlappingBlock && (
                <Notice
                    tone="danger"
                    icon={TriangleAlert}
                    title={t('rotations.overlap', { department: formatDepartment(overlappingBlock.department) })}
                    message={formatDateRange(overlappingBlock, 'dayMonthYear')}
                />
            )}
        </StackScreen>
    );
}
