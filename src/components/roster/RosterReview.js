import { useMemo, useState } from 'react';

import { findOwnName } from '../../domain/roster/names';
import { parseRoster } from '../../domain/roster/parseRoster';
import { useAction } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useUserState, useUserStore } from '../../hooks/useUserStore';
import NameStep from './NameStep';
import PreviewStep from './PreviewStep';
import RosterSettings from './RosterSettings';
import SheetStep from './SheetStep';

/** Returns `null` when several sheets have shifts, because that choice is the user's. */
function findDefaultSheet(sheets) {
    const rosterSheets = sheets.filter((sheet) => sheet.entryCount > 0);
    return rosterSheets.length > 1 ? null : (rosterSheets[0] ?? sheets[0]);
}

/** Asks for the sheet and the name where they cannot be found, then shows the preview. */
export default function RosterReview({ source, onChangeSource, saveAction, onShowCalendar }) {
    const userStore = useUserStore();
    const knownNames = useUserState((state) => [state.preferences.rosterName, state.profile.displayName]);
    const [sheet, setSheet] = useState(() => findDefaultSheet(source.sheets));
    const [chosenMonthKey, setChosenMonthKey] = useState(null);
    const [chosenName, setChosenName] = useState(null);
    const [isChangingName, setIsChangingName] = useState(false);
    useBackButton(isChangingName ? () => setIsChangingName(false) : onChangeSource);

    const monthKey = chosenMonthKey ?? sheet?.monthKey;
    const roster = useMemo(() => sheet && parseRoster(sheet.rows, { monthKey }), [sheet, monthKey]);
    const name = roster && findOwnName(roster.names, [chosenName, ...knownNames]);

    const nameSelection = useAction((rosterName) => {
        setChosenName(rosterName);
        setIsChangingName(false);
        return userStore.setPreferences({ rosterName });
    });

    function handleSheetChange(newSheet) {
        setSheet(newSheet);
        setChosenMonthKey(null);
    }

    const sourceProps = { source, sheet, onChangeSource, onSheetChange: handleSheetChange };
    if (!sheet) {
        return (
            <SheetStep
                header={<RosterSettings {...sourceProps} />}
                sheets={source.sheets}
                onSelect={handleSheetChange}
            />
        );
    }
    if (roster.names.length > 0 && (!name || isChangingName)) {
        return (
            <NameStep
                header={<RosterSettings {...sourceProps} />}
                names={roster.names}
                selectedName={name}
                onSelect={nameSelection.run}
            />
        );
    }
    return (
        <PreviewStep
            key={`${sheet.name} ${name}`}
            header={
                <RosterSettings
                    {...sourceProps}
                    name={name}
                    onChangeName={() => setIsChangingName(true)}
                    monthKey={monthKey}
                    onMonthChange={setChosenMonthKey}
                />
            }
            roster={roster}
            name={name}
            monthKey={monthKey}
            saveAction={saveAction}
            onChangeSource={onChangeSource}
            onShowCalendar={onShowCalendar}
        />
    );
}
