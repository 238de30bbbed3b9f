rules_version = '2';

// Whatever no rule allows is denied; that includes `signInCodes` and `rateLimits`, which only the server uses.
// The field limits repeat src/domain/recordSchemas.js. Production allows 10 document lookups per operation.
service cloud.firestore {
    match /databases/{database}/documents {
        function getPath(collectionName, id) {
            return /databases/$(database)/documents/$(collectionName)/$(id);
        }

        function isCaller(userId) {
            return request.auth != null && request.auth.uid == userId;
        }

        // An ID token outlives its account by up to an hour, in which a second device could upload records again.
        function isActiveCaller(userId) {
            return isCaller(userId) && !exists(getPath('deletedAccounts', userId));
        }

        // Deciding by the id gives one answer for an existing and a missing document, so neither can be probed.
        function hasCallerPrefix(id) {
            return request.auth != null && id[0:request.auth.uid.size() + 1] == request.auth.uid + '_';
        }

        function hasExactKeys(data, keys) {
            return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
        }

        // A pattern counts code points, as the app's schemas do.
        function isText(value, minLength, maxLength) {
            return value is string && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
        }

        function isName(value, maxLength) {
            return isText(value, 1, maxLength) && value.trim() != '';
        }

        function isDate(value) {
            return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
        }

        function isTime(value) {
            return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
        }

        function isNonNegativeInt(value) {
            return value is int && value >= 0;
        }

        function isReminder(value) {
            return value in [null, 30, 60, 120, 720];
        }

        function isAllowance(value) {
            return isNonNegativeInt(value) && value <= 60;
        }

        function isTimeRange(value) {
            return hasExactKeys(value, ['start', 'end']) && isTime(value.start) && isTime(value.end);
        }

        // Checks what all own records share. `fields` lists the collection's other fields.
        function isOwnRecordWrite(id, fields) {
            let data = request.resource.data;
            return isActiveCaller(data.userId)
                && hasExactKeys(data, fields.concat(['id', 'userId', 'updatedAt', 'deleted', 'syncedAt']))
                && data.id == id
                && data.deleted is bool
                && data.syncedAt == request.time
                && isNonNegativeInt(data.updatedAt)
                && (resource == null
                    || (resource.data.userId == data.userId && resource.data.updatedAt < data.updatedAt));
        }

        match /profiles/{userId} {
            function isValidProfile(data) {
                return isName(data.displayName, 40)
                    && data.programme in ['kasrAini', 'ainShams', 'other']
                    && isDate(data.internshipStart)
                    && data.currentYear in [1, 2]
                    && hasExactKeys(data.vacationAllowance, ['year1', 'year2'])
                    && isAllowance(data.vacationAllowance.year1)
                    && isAllowance(data.vacationAllowance.year2)
                    && data.theme in ['system', 'light', 'dark']
                    && isReminder(data.defaultReminderMin)
                    && isNonNegativeInt(data.createdAt)
                    && data.firstDayOfWeek in ['saturday', 'sunday', 'monday']
                    && hasExactKeys(data.defaultShiftTimes, ['day', 'night', 'dayWork'])
                    && isTimeRange(data.defaultShiftTimes.day)
                    && isTimeRange(data.defaultShiftTimes.night)
                    && isTimeRange(data.defaultShiftTimes.dayWork)
                    && data.clockInRemindersEnabled is bool;
            }

            allow get: if isCaller(userId);
            allow create, update: if isOwnRecordWrite(userId, [
                    'displayName', 'programme', 'internshipStart', 'currentYear', 'vacationAllowance', 'theme',
                    'defaultReminderMin', 'groupId', 'createdAt', 'firstDayOfWeek', 'defaultShiftTimes',
                    'clockInRemindersEnabled'
                ])
                && request.resource.data.userId == userId
                && request.resource.data.groupId == (resource == null ? null : resource.data.groupId)
                && isValidProfile(request.resource.data);
        }

        match /shifts/{id} {
            function isValidShift(data) {
                return isDate(data.date)
                    && data.type in ['day', 'night', 'dayWork']
                    && isTime(data.start)
                    && isTime(data.end)
                    && data.endsNextDay is bool
                    && isText(data.department, 0, 40)
                    && isText(data.note, 0, 200)
                    && isReminder(data.reminderMin)
                    && data.status in ['scheduled', 'completed', 'cancelled'];
            }

            // The push transaction reads a record before it creates it.
            allow get: if request.auth != null && resource == null;
            allow read: if isCaller(resource.data.userId);
            allow create, update: if isOwnRecordWrite(id, [
                    'date', 'type', 'start', 'end', 'endsNextDay', 'department', 'note', 'reminderMin', 'status'
                ])
                && isValidShift(request.resource.data);
        }

        match /rotationBlocks/{id} {
            function isValidRotationBlock(data) {
                return isName(data.department, 40)
                    && isDate(data.startDate)
                    && isDate(data.endDate)
                    && isNonNegativeInt(data.order)
                    && data.source in ['template', 'manual'];
            }

            allow get: if request.auth != null && resource == null;
            allow read: if isCaller(resource.data.userId);
            allow create, update: if isOwnRecordWrite(id, ['department', 'startDate', 'endDate', 'order', 'source'])
                && isValidRotationBlock(request.resource.data);
        }

        match /clockIns/{id} {
            function isValidClockIn(data) {
                return isDate(data.date)
                    && data.slot in ['morning', 'evening']
                    && id == data.userId + '_' + data.date + '_' + data.slot
                    && isNonNegativeInt(data.loggedAt)
                    && data.manual is bool;
            }

            allow get: if hasCallerPrefix(id);
            allow list: if isCaller(resource.data.userId);
            allow create, update: if isOwnRecordWrite(id, ['date', 'slot', 'loggedAt', 'manual'])
                && isValidClockIn(request.resource.data);
        }

        match /vacationDays/{id} {
            function isValidVacationDay(data) {
                return isDate(data.date)
                    && id == data.userId + '_' + data.date
                    && data.internshipYear in [1, 2]
                    && isText(data.note, 0, 200);
            }

            allow get: if hasCallerPrefix(id);
            allow list: if isCaller(resource.data.userId);
            allow create, update: if isOwnRecordWrite(id, ['date', 'internshipYear', 'note'])
                && isValidVacationDay(request.resource.data);
        }

        match /sharedShifts/{id} {
            // Reads the caller's profile and group, not the author's: two lookups however many authors a query names.
            function isColleague(userId) {
                let groupId = get(getPath('profiles', request.auth.uid)).data.groupId;
                let memberIds = get(getPath('groups', groupId)).data.memberIds;
                return request.auth.uid in memberIds && userId in memberIds;
            }

            function getShiftAfterWrite() {
                return getAfter(getPath('shifts', id)).data;
            }

            function isCopyOf(shift) {
                return !shift.deleted
                    && shift.status != 'cancelled'
                    && request.resource.data == {
                        'userId': shift.userId,
                        'date': shift.date,
                        'type': shift.type,
                        'start': shift.start,
                        'end': shift.end,
                        'endsNextDay': shift.endsNextDay,
                        'department': shift.department
                    };
            }

            allow read: if isCaller(resource.data.userId) || isColleague(resource.data.userId);
            allow create, update: if isActiveCaller(getShiftAfterWrite().userId) && isCopyOf(getShiftAfterWrite());
            // The push of a cancelled or deleted shift deletes the copy whether or not it exists.
            allow delete: if isActiveCaller(getShiftAfterWrite().userId);
        }

        match /groups/{id} {
            allow get: if request.auth != null && request.auth.uid in resource.data.memberIds;
            allow update: if isActiveCaller(resource.data.ownerId)
                && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['name'])
                && isName(request.resource.data.name, 30);
        }

        match /deviceTokens/{id} {
            function isValidDeviceToken(data) {
                return hasExactKeys(data, ['userId', 'token', 'platform', 'updatedAt'])
                    && data.token is string
                    && data.token.size() > 0
                    && data.token.size() <= 4096
                    && data.platform in ['ios', 'android']
                    && isNonNegativeInt(data.updatedAt);
            }

            allow get: if hasCallerPrefix(id);
            allow list: if isCaller(resource.data.userId);
            allow create, update: if hasCallerPrefix(id)
                && isActiveCaller(request.resource.data.userId)
                && isValidDeviceToken(request.resource.data);
            allow delete: if hasCallerPrefix(id) && isActiveCaller(request.auth.uid);
        }

        match /deletedAccounts/{id} {
            allow list: if isCaller(resource.data.userId);
        }
    }
}
