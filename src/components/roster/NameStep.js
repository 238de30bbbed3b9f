import { useTheme } from '@shopify/restyle';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getNameKey } from '../../domain/roster/names';
import { t } from '../../i18n';
import Box from '../common/Box';
import ChoiceRow from '../common/ChoiceRow';
import GroupedListItem from '../common/GroupedListItem';
import Notice from '../common/Notice';
import StackScreen from '../common/StackScreen';
import TextField from '../common/TextField';
import StepHeading from './StepHeading';

const MIN_SEARCHABLE_NAME_COUNT = 9;
// Keeps the first matches visible between the search field and the keyboard.
const RESULTS_HEIGHT = 140;

function renderScrollView(props) {
    return <KeyboardAwareScrollView bottomOffset={RESULTS_HEIGHT} {...props} />;
}

export default function NameStep({ header, names, selectedName, onSelect }) {
    const { spacing } = useTheme();
    const insets = useSafeAreaInsets();
    const [query, setQuery] = useState('');
    const sortedNames = useMemo(() => [...names].sort(new Intl.Collator().compare), [names]);
    const matchingNames = sortedNames.filter((name) => getNameKey(name).includes(getNameKey(query)));

    const listHeader = (
        <Box gap="m" marginBottom="m">
            {header}
            <StepHeading title={t('roster.nameQuestion')} message={t('roster.nameHint')} />
            {names.length >= MIN_SEARCHABLE_NAME_COUNT && (
                <TextField
                    label={t('roster.searchNames')}
                    value={query}
                    onChangeText={setQuery}
                    autoCorrect={false}
                    returnKeyType="search"
                />
            )}
        </Box>
    );

    return (
        <StackScreen isModal title={t('roster.title')} isScrollable={false}>
            <FlatList
                data={matchingNames}
                keyExtractor={(name) => name}
                renderItem={({ item: name, index }) => (
                    <GroupedListItem isFirst={index === 0} isLast={index === matchingNames.length - 1}>
                        <ChoiceRow title={name} isChecked={name === selectedName} onPress={() => onSelect(name)} />
                    </GroupedListItem>
                )}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={<Notice message={t('roster.noMatchingName')} />}
                renderScrollComponent={renderScrollView}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                    paddingTop: spacing.xs,
                    paddingHorizontal: spacing.l,
                    paddingBottom: spacing.l + insets.bottom,
                }}
            />
        </StackScreen>
    );
}
