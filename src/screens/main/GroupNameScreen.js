import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import Button from '../../components/common/Button';
import FormTextField from '../../components/common/FormTextField';
import Notice from '../../components/common/Notice';
import StackScreen from '../../components/common/StackScreen';
import { MAX_GROUP_NAME_LENGTH, groupNameSchema } from '../../domain/groups';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import { createGroup, renameGroup } from '../../store/actions/groupActions';

/** Route params: `{ groupId, name }` renames that group. Without them the screen creates one. */
export default function GroupNameScreen({ route }) {
    const { groupId, name: savedName = '' } = route.params ?? {};
    const userStore = useUserStore();
    const [error, setError] = useState(null);
    const form = useForm({ resolver: zodResolver(groupNameSchema), defaultValues: { name: savedName } });
    const leaveScreen = useDiscardGuard(form.formState.isDirty);

    async function saveName({ name }) {
        setError(null);
        await (groupId ? renameGroup(userStore, groupId, name) : createGroup(userStore, name));
        leaveScreen();
    }

    const save = useAction(() => form.handleSubmit(saveName)(), { onError: setError });
    const saveLabel = t(groupId ? 'common.save' : 'group.createConfirm');

    return (
        <StackScreen
            isModal
            title={t(groupId ? 'group.rename' : 'group.create')}
            footer={<Button label={saveLabel} isLoading={save.isRunning} onPress={save.run} />}
        >
            <FormTextField
                control={form.control}
                name="name"
                label={t('group.name')}
                placeholder={t('group.namePlaceholder')}
                characterLimit={MAX_GROUP_NAME_LENGTH}
                autoCapitalize="words"
                autoFocus
                returnKeyType="done"
                onSubmitEditing={save.run}
            />
            {error && <Notice tone="danger" message={formatError(error)} />}
        </StackScreen>
    );
}
