import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import Box from '../common/Box';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import StackScreen from '../common/StackScreen';
import Text from '../common/Text';
import TextField from '../common/TextField';

// A longer text scrolls inside the field, which keeps the caret above the keyboard.
const TEXT_FIELD_LINE_COUNT = 5;

/** `rosterSource` is the result of `useRosterSource`. */
export default function SourceStep({ rosterSource }) {
    const { text, changeText, fileError, textError, fileAction, textAction, clipboardAction } = rosterSource;
    const hasText = text.trim() !== '';

    return (
        <StackScreen
            isModal
            title={t('roster.title')}
            footer={hasText && <Button label={t('roster.readText')} onPress={() => textAction.run()} />}
        >
            {fileError && <Notice tone="danger" title={t('roster.fileRefused')} message={formatError(fileError)} />}
            <Card isInverse gap="m">
                <Icon icon={FileSpreadsheet} size={28} color="inverseAccent" />
                <Box gap="xs">
                    <Text variant="title" role="heading" color="onInverse">
                        {t('roster.introTitle')}
                    </Text>
                    <Text color="onInverseSecondary">{t('roster.introMessage')}</Text>
                </Box>
                <Button
                    variant="inverse"
                    label={t('roster.chooseFile')}
                    isLoading={fileAction.isRunning}
                    onPress={() => fileAction.run()}
                />
            </Card>
            <Box marginTop="s">
                <TextField
                    label={t('roster.textLabel')}
                    placeholder={t('roster.textPlaceholder')}
                    value={text}
                    onChangeText={changeText}
                    error={textError && formatError(textError)}
                    multiline
                    numberOfLines={TEXT_FIELD_LINE_COUNT}
                    autoCorrect={false}
                    autoCapitalize="none"
                />
            </Box>
            {!hasText && (
                <Button
                    variant="secondary"
                    icon={ClipboardPaste}
                    label={t('roster.paste')}
                    onPress={() => clipboardAction.run()}
                />
            )}
            <Text variant="caption" paddingHorizontal="xs">
                {t('roster.privacy')}
            </Text>
        </StackScreen>
    );
}
