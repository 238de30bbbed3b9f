import { useTheme } from '@shopify/restyle';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { SectionList } from 'react-native';

import { t } from '../../i18n';
import Button from '../common/Button';
import ChoiceRow from '../common/ChoiceRow';
import GroupedListItem from '../common/GroupedListItem';
import SectionLabel from '../common/SectionLabel';
import PreviewShiftRow from './PreviewShiftRow';
import UnknownLabelRow from './UnknownLabelRow';
import UnparsedRow from './UnparsedRow';

const COLLAPSED_ROW_COUNT = 3;

/** `preview` is the result of `useRosterPreview`. Each list entry is `{ key, element }`. */
export default function PreviewList({ header, preview, monthKey }) {
    const { spacing } = useTheme();
    const [isExpanded, setIsExpanded] = useState(false);

    const buildShiftEntry = (item) => ({
        key: `shift ${item.key}`,
        element: (
            <PreviewShiftRow
                item={item}
                monthKey={monthKey}
                isSelected={preview.selectedItems.includes(item)}
                onToggle={preview.toggleItem}
            />
        ),
    });
    const buildLabelEntry = (unknownLabel) => ({
        key: `label ${unknownLabel.key}`,
        element: <UnknownLabelRow unknownLabel={unknownLabel} monthKey={monthKey} />,
    });
    const buildNameEntry = (name) => ({
        key: `name ${name}`,
        element: (
            <ChoiceRow
                role="checkbox"
                icon={Users}
                title={name}
                subtitle={t('roster.similarName')}
                isChecked={preview.aliases.includes(name)}
                onPress={() => preview.toggleAlias(name)}
            />
        ),
    });

    const unparsedEntries = preview.unparsedRows.map((row, index) => ({
        key: `row ${index}`,
        element: <UnparsedRow row={row} />,
    }));
    const showAllEntry = {
        key: 'showAll',
        element: (
            <Button
                isCompact
                variant="text"
                label={t('roster.showAll', { total: unparsedEntries.length })}
                onPress={() => setIsExpanded(true)}
            />
        ),
    };
    const isCollapsed = !isExpanded && unparsedEntries.length > COLLAPSED_ROW_COUNT + 1;

    const sections = Object.entries({
        attention: [
            ...preview.unansweredLabels.map(buildLabelEntry),
            ...preview.similarNames.map(buildNameEntry),
            ...preview.flaggedItems.map(buildShiftEntry),
        ],
        unparsed: isCollapsed ? [...unparsedEntries.slice(0, COLLAPSED_ROW_COUNT), showAllEntry] : unparsedEntries,
        labels: preview.answeredLabels.map(buildLabelEntry),
        new: preview.newItems.map(buildShiftEntry),
        alreadyAdded: preview.alreadyAddedItems.map(buildShiftEntry),
    })
        .map(([key, data]) => ({ key, data }))
        .filter(({ data }) => data.length > 0);

    return (
        <SectionList
            sections={sections}
            renderSectionHeader={({ section }) => (
                <SectionLabel title={t(`roster.sections.${section.key}`)} marginTop="xl" marginBottom="s" />
            )}
            renderItem={({ item, index, section }) => (
                <GroupedListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
                    {item.element}
                </GroupedListItem>
            )}
            ListHeaderComponent={header}
            stickySectionHeadersEnabled={false}
            initialNumToRender={20}
            contentContainerStyle={{ paddingTop: spacing.xs, paddingHorizontal: spacing.l, paddingBottom: spacing.l }}
        />
    );
}
