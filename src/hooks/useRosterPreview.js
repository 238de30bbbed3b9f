import { useMemo, useState } from 'react';

import { expandRange, getMonthRange } from '../domain/dates';
import { listSimilarNames } from '../domain/roster/names';
import { buildPreviewItems, listSelectedItems, listUnknownLabels } from '../domain/roster/preview';
import { useProfile, useRecordsInRange, useUserState } from './useUserStore';

const NO_LABEL_TYPES = {};

function getEntryRange(entries, monthKey) {
    const dates = entries.map((entry) => entry.date).sort();
    return dates.length > 0 ? { startDate: dates[0], endDate: dates.at(-1) } : getMonthRange(monthKey);
}

/** A line without a name or a date is usually a greeting or a signature, so it goes last. */
function sortUnparsedRows(rows) {
    const isProse = (row) => row.name === null && row.reason === 'missingDate';
    return [...rows.filter((row) => !isProse(row)), ...rows.filter(isProse)];
}

/** Compares the shifts of `name` in the parsed `roster` with the user's records, and holds the user's selection. */
export function useRosterPreview({ roster, name, monthKey }) {
    const profile = useProfile();
    const rotationBlocks = useUserState((state) => state.rotationBlocks);
    const labelTypes = useUserState((state) => state.preferences.rosterLabelTypes ?? NO_LABEL_TYPES);
    const [aliases, setAliases] = useState([]);
    const [overrides, setOverrides] = useState(() => new Map());

    const { entries, unparsedRows } = useMemo(() => {
        const isOwn = (row) => row.name === null || row.name === name || aliases.includes(row.name);
        return {
            entries: roster.entries.filter(isOwn),
            unparsedRows: sortUnparsedRows(roster.unparsedRows.filter(isOwn)),
        };
    }, [roster, name, aliases]);
    const similarNames = useMemo(() => (name ? listSimilarNames(roster.names, name) : []), [roster, name]);

    // Overnight shifts reach one day beyond the entries on each side.
    const range = expandRange(getEntryRange(entries, monthKey), 1);
    const savedShifts = useRecordsInRange('shifts', range);
    const vacationDays = useRecordsInRange('vacationDays', range);
    const items = useMemo(
        () => buildPreviewItems({ entries, labelTypes, profile, rotationBlocks, savedShifts, vacationDays }),
        [entries, labelTypes, profile, rotationBlocks, savedShifts, vacationDays],
    );
    const selectedItems = listSelectedItems(items, overrides);
    const unknownLabels = listUnknownLabels(entries, labelTypes);

    function toggleItem(item) {
        // The key is inserted again because the order of `overrides` decides between overlapping items.
        const otherOverrides = [...overrides].filter(([key]) => key !== item.key);
        setOverrides(new Map([...otherOverrides, [item.key, !selectedItems.includes(item)]]));
    }

    function toggleAlias(alias) {
        setAliases(aliases.includes(alias) ? aliases.filter((other) => other !== alias) : [...aliases, alias]);
    }

    return {
        newItems: items.filter(({ status }) => status === 'new'),
        alreadyAddedItems: items.filter(({ status }) => status === 'alreadyAdded'),
        flaggedItems: items.filter(({ status }) => status !== 'new' && status !== 'alreadyAdded'),
        selectedItems,
        toggleItem,
        unansweredLabels: unknownLabels.filter(({ type }) => type === null),
        answeredLabels: unknownLabels.filter(({ type }) => type !== null),
        unparsedRows,
        similarNames,
        aliases,
        toggleAlias,
    };
}
