import Share from 'lucide-react-native/icons/share';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { isolateLeftToRight } from '../../i18n/format';
import Box from '../common/Box';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';

export default function InviteCodeCard({ group: { name, inviteCode } }) {
    const { sharing } = useServices();
    const share = useAction(() => sharing.shareText(t('group.invitation', { name, code: inviteCode })));

    return (
        <Card isInverse flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="m">
            <Box>
                <Text variant="label" color="onInverseSecondary">
                    {t('group.inviteCode')}
                </Text>
                <Text
                    variant="bodyStrong"
                    color="inverseAccent"
                    fontSize={26}
                    lineHeight={36}
                    letterSpacing={3}
                    maxFontSizeMultiplier={1.5}
                    aria-label={[...inviteCode].join(' ')}
                >
                    {isolateLeftToRight(inviteCode)}
                </Text>
            </Box>
            <Button
                variant="inverse"
                isCompact
                borderRadius="full"
                paddingHorizontal="l"
                icon={Share}
                label={t('group.share')}
                onPress={share.run}
            />
        </Card>
    );
}
