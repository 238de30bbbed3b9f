import Cloud from 'lucide-react-native/icons/cloud';
import Database from 'lucide-react-native/icons/database';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';

import Box from '../../components/common/Box';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import RowGroup from '../../components/common/RowGroup';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import { t } from '../../i18n';

const SECTION_ICONS = { stored: Database, location: Cloud, group: Users, private: Lock, codes: Mail, deletion: Trash };

/** The texts restate docs/data.md for users; change the two together. The screen also opens while signed out. */
export default function PrivacyScreen() {
    return (
        <StackScreen title={t('account.privacy.title')}>
            <Card isInverse gap="xs">
                <Text variant="title" color="onInverse">
                    {t('account.privacy.headline')}
                </Text>
                <Text color="onInverseSecondary">{t('account.privacy.summary')}</Text>
            </Card>
            <RowGroup>
                {Object.entries(SECTION_ICONS).map(([section, icon]) => (
                    <Box key={section} flexDirection="row" gap="m" padding="l">
                        <Icon icon={icon} />
                        <Box flex={1} gap="xs">
                            <Text variant="bodyStrong" role="heading">
                                {t(`account.privacy.${section}.title`)}
                            </Text>
                            <Text color="textSecondary">{t(`account.privacy.${section}.text`)}</Text>
                        </Box>
                    </Box>
                ))}
            </RowGroup>
        </StackScreen>
    );
}
