import { useState } from 'react';

import Button from '../../components/common/Button';
import SectionLabel from '../../components/common/SectionLabel';
import StackScreen from '../../components/common/StackScreen';
import SyncError from '../../components/common/SyncError';
import InternshipFields from '../../components/profile/InternshipFields';
import NameField from '../../components/profile/NameField';
import { pickChangedFields } from '../../domain/collections';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useRebuildOffer } from '../../hooks/useRebuildOffer';
import { useToast } from '../../hooks/useToast';
import { useProfile, useUserState, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { updateProfile, updateProfileAndRebuildRotations } from '../../store/actions/profileActions';

export default function ProfileScreen() {
    const userStore = useUserStore();
    const toast = useToast();
    const profile = useProfile();
    const blocks = useUserState((state) => state.rotationBlocks);
    const offerRebuild = useRebuildOffer();
    const [initialProfile] = useState(profile);
    const form = useProfileForm(initialProfile);
    const leaveScreen = useDiscardGuard(form.formState.isDirty);

    const save = useAction(
        form.handleSubmit(async (values) => {
            // A sync may have changed the other fields while the form was open.
            const changedAllowances = pickChangedFields(values.vacationAllowance, initialProfile.vacationAllowance);
            const fields = {
                ...pickChangedFields(values, initialProfile),
                vacationAllowance: { ...profile.vacationAllowance, ...changedAllowances },
            };
            const shouldRebuild = await offerRebuild({ ...profile, blocks }, { ...profile, ...fields });
            if (shouldRebuild === undefined) {
                return;
            }
            if (shouldRebuild) {
                const { undo } = await updateProfileAndRebuildRotations(userStore, fields);
                toast.show(t('rotations.rebuild.completed'), { undo });
            } else {
                await updateProfile(userStore, fields);
            }
            leaveScreen();
        }),
    );

    return (
        <StackScreen
            isModal
            title={t('onboarding.profile.title')}
            footer={<Button label={t('onboarding.profile.save')} onPress={() => save.run()} />}
        >
            <SyncError recordIds={[profile.id]} />
            <NameField control={form.control} />
            <SectionLabel title={t('onboarding.programme')} />
            <InternshipFields control={form.control} />
        </StackScreen>
    );
}
