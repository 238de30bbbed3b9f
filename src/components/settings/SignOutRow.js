import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useSession } from '../../hooks/useSession';
import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Spinner from '../common/Spinner';

export default function SignOutRow() {
    const session = useSession();
    const dialog = useDialog();
    const pendingCount = useUserState((state) => state.pendingCount);
    const [isSigningOut, setIsSigningOut] = useState(false);
    const signOut = useAction(async () => {
        const isConfirmed = await dialog.confirm({
            title: t('account.signOut.title'),
            message:
                pendingCount > 0
                    ? t('account.signOut.pendingMessage', { count: pendingCount })
                    : t('account.signOut.message'),
            confirmLabel: t('account.signOut.action'),
            isDestructive: pendingCount > 0,
        });
        if (isConfirmed) {
            setIsSigningOut(true);
            await session.signOut().finally(() => setIsSigningOut(false));
        }
    });

    return (
        <Row
            leading={<Icon icon={LogOut} isDirectional />}
            title={t('account.signOut.action')}
            hasChevron={false}
            aria-busy={isSigningOut}
            trailing={isSigningOut && <Spinner />}
            onPress={signOut.run}
        />
    );
}
