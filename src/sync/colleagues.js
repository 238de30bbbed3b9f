import { isDeepEqual, splitIntoChunks } from '../domain/collections';
import { addDaysToDate, DAYS_PER_WEEK, getWeekRange, isDateInRange, toDateKey } from '../domain/dates';
import {
    parseGroupDocument,
    EMPTY_COLLEAGUE_STATE,
    pickRangeShifts,
    removeFormerMembers,
    replaceRangeShifts,
} from './colleagueState';

/** The most values that a Firestore `in` filter takes. */
const MAX_IN_FILTER_SIZE = 30;

/** A night shift from the day before runs into the first date of a range. */
function includePreviousDate({ startDate, endDate }) {
    return { startDate: addDaysToDate(startDate, -1), endDate };
}

function isRangeInside(range, outerRange) {
    return isDateInRange(range.startDate, outerRange) && isDateInRange(range.endDate, outerRange);
}

/** Follows `profile.groupId` to the group, and the group's members to their shared shifts. */
export function createColleagueSync({ userId, store, database, listen, getNow, saveColleagueCache }) {
    const watchedRanges = new Set();
    const stopFunctionsByQuery = new Map();
    let groupId = null;
    let stopGroupListener = null;
    let unsubscribeFromStore = null;

    /** This week and the next: always watched, and kept in storage. */
    function getCachedRange() {
        const week = getWeekRange(toDateKey(new Date(getNow())), store.getState().profile.firstDayOfWeek);
        return includePreviousDate({ ...week, endDate: addDaysToDate(week.endDate, DAYS_PER_WEEK) });
    }

    function publishState(fields) {
        store.setState(fields);
        const { group, colleagueShifts, colleaguesUpdatedAt } = store.getState();
        const cachedShifts = group ? pickRangeShifts(colleagueShifts, getCachedRange()) : {};
        // The live data stays usable without the cache, and the next snapshot writes it again.
        saveColleagueCache({ group, colleagueShifts: cachedShifts, colleaguesUpdatedAt }).catch(() => {});
    }

    function clearGroup() {
        if (store.getState().group) {
            publishState(EMPTY_COLLEAGUE_STATE);
        }
    }

    /** Publishes only once every chunk has answered; a partial result would show the other members as off. */
    function listenToRange(range, colleagueIds) {
        const chunks = splitIntoChunks(colleagueIds, MAX_IN_FILTER_SIZE);
        const documentsByChunk = chunks.map(() => null);
        const publishIfComplete = () => {
            if (documentsByChunk.every(Boolean)) {
                const { colleagueShifts } = store.getState();
                publishState({
                    colleagueShifts: replaceRangeShifts(colleagueShifts, range, documentsByChunk.flat()),
                    colleaguesUpdatedAt: getNow(),
                });
            }
        };
        const stopFunctions = chunks.map((userIds, chunkIndex) =>
            listen({
                subscribe: (onSnapshot, onError) =>
                    database.subscribeToSharedShifts({ userIds, ...range }, onSnapshot, onError),
                handleSnapshot({ documents, isFromCache }) {
                    if (!isFromCache) {
                        documentsByChunk[chunkIndex] = documents;
                        publishIfComplete();
                    }
                },
            }),
        );
        if (chunks.length === 0) {
            publishIfComplete();
        }
        return () => stopFunctions.forEach((stopListener) => stopListener());
    }

    /** One former member in a filter fails the whole query, so the member ids are part of a query's identity. */
    function listQueries() {
        const { group } = store.getState();
        if (!group) {
            return new Map();
        }
        const colleagueIds = group.members.map(({ id }) => id).filter((id) => id !== userId);
        const cachedRange = getCachedRange();
        const ranges = [cachedRange, ...[...watchedRanges].filter((range) => !isRangeInside(range, cachedRange))];
        return new Map(
            ranges.map((range) => [
                [group.id, range.startDate, range.endDate, colleagueIds].join(),
                [range, colleagueIds],
            ]),
        );
    }

    function refreshQueries() {
        if (!unsubscribeFromStore) {
            return;
        }
        const queries = listQueries();
        for (const [queryKey, stopQuery] of stopFunctionsByQuery) {
            if (!queries.has(queryKey)) {
                stopQuery();
                stopFunctionsByQuery.delete(queryKey);
            }
        }
        for (const [queryKey, [range, colleagueIds]] of queries) {
            if (!stopFunctionsByQuery.has(queryKey)) {
                // listenToRange can publish synchronously, and a store subscriber may then call this function again.
                stopFunctionsByQuery.set(queryKey, () => {});
                stopFunctionsByQuery.set(queryKey, listenToRange(range, colleagueIds));
            }
        }
    }

    function handleGroupSnapshot({ document, isFromCache }) {
        if (isFromCache) {
            return;
        }
        if (!document?.memberIds[userId]) {
            clearGroup();
            return;
        }
        const state = store.getState();
        const group = parseGroupDocument(document);
        if (!isDeepEqual(group, state.group)) {
            publishState({ group, colleagueShifts: removeFormerMembers(state.colleagueShifts, group) });
        }
    }

    function followProfileGroup() {
        const { profile, group } = store.getState();
        const nextGroupId = profile?.groupId ?? null;
        if (group && group.id !== nextGroupId) {
            clearGroup();
        }
        if (nextGroupId === groupId) {
            return;
        }
        groupId = nextGroupId;
        stopGroupListener?.();
        stopGroupListener =
            groupId &&
            listen({
                subscribe: (onSnapshot, onError) =>
                    database.subscribeToDocument('groups', nextGroupId, onSnapshot, onError),
                handleSnapshot: handleGroupSnapshot,
                // The rules refuse a member from the moment of their removal.
                handleError: (error) => error.code === 'syncRefused' && clearGroup(),
            });
    }

    function start() {
        followProfileGroup();
        unsubscribeFromStore = store.subscribe((state, previousState) => {
            if (state.profile !== previousState.profile || state.group !== previousState.group) {
                followProfileGroup();
                refreshQueries();
            }
        });
        refreshQueries();
    }

    function stop() {
        unsubscribeFromStore?.();
        unsubscribeFromStore = null;
    }

    function watchColleagues(range) {
        const watchedRange = includePreviousDate(range);
        watchedRanges.add(watchedRange);
        refreshQueries();
        return () => {
            watchedRanges.delete(watchedRange);
            refreshQueries();
        };
    }

    return { start, stop, refreshQueries, watchColleagues };
}
