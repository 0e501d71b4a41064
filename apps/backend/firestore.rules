rules_version = '2';

// Whatever is not allowed here is denied, including every hard delete and the server's own
// collections. The conditions mirror can() and the numbers mirror LIMITS, both in @callboard/core.
service cloud.firestore {
  match /databases/{database}/documents/agencies/{agencyId} {

    // The caller. Rights come from the account document, because a token outlives a demotion.

    function getDocumentPath(collection, id) {
      return /databases/$(database)/documents/agencies/$(agencyId)/$(collection)/$(id);
    }

    function getAccount() {
      return get(getDocumentPath('accounts', request.auth.uid)).data;
    }

    function hasAgencyClaim() {
      return request.auth != null && request.auth.token.get('agencyId', null) == agencyId;
    }

    function isCaller(userId) {
      return hasAgencyClaim() && userId == request.auth.uid;
    }

    function isActiveMember() {
      return hasAgencyClaim() && getAccount().state == 'active';
    }

    function isAboutCaller(data) {
      return data.personId == getAccount().personId;
    }

    // Returns 'all', 'own' or null. Rules cannot loop, but normalizeGrants stores at most ten
    // grants and lists each action of an area once.
    function getScope(area, action) {
      let account = getAccount();
      let grants = account.grants;
      let count = grants.size();
      return account.role == 'admin' ? 'all'
        : count > 0 && grants[0].area == area && action in grants[0].actions ? grants[0].scope
        : count > 1 && grants[1].area == area && action in grants[1].actions ? grants[1].scope
        : count > 2 && grants[2].area == area && action in grants[2].actions ? grants[2].scope
        : count > 3 && grants[3].area == area && action in grants[3].actions ? grants[3].scope
        : count > 4 && grants[4].area == area && action in grants[4].actions ? grants[4].scope
        : count > 5 && grants[5].area == area && action in grants[5].actions ? grants[5].scope
        : count > 6 && grants[6].area == area && action in grants[6].actions ? grants[6].scope
        : count > 7 && grants[7].area == area && action in grants[7].actions ? grants[7].scope
        : count > 8 && grants[8].area == area && action in grants[8].actions ? grants[8].scope
        : count > 9 && grants[9].area == area && action in grants[9].actions ? grants[9].scope
        : null;
    }

    function hasAnyScope(area, action) {
      return getScope(area, action) != null;
    }

    function isInScope(area, action, data, ownerField) {
      let scope = getScope(area, action);
      return scope == 'all' || (scope == 'own' && data[ownerField] == request.auth.uid);
    }

    function canView(area, ownerField) {
      return isInScope(area, 'view', resource.data, ownerField);
    }

    // Writes. A device writes only records that its user owns, each with a new receipt.

    function isStamped(data, revision) {
      let receiptPath = /databases/$(database)/documents/agencies/$(agencyId)/accounts/$(request.auth.uid)/ops/$(data.lastOperationId);
      return data.updatedAt == request.time
        && data.revision == revision
        && !exists(receiptPath)
        && existsAfter(receiptPath);
    }

    function isOwnCreate(id, fields) {
      let data = request.resource.data;
      return isActiveMember()
        && data.keys().hasOnly(fields.concat(['id', 'agencyId', 'createdBy', 'createdAt',
          'updatedAt', 'revision', 'deleted', 'deletedAt', 'lastOperationId']))
        && data.id == id
        && isId(id)
        && data.agencyId == agencyId
        && data.createdBy == request.auth.uid
        && data.createdAt == request.time
        && data.deleted == false
        && data.deletedAt == null
        && isStamped(data, 1);
    }

    function isOwnChange(fields) {
      let data = request.resource.data;
      return isActiveMember()
        && resource.data.createdBy == request.auth.uid
        && data.diff(resource.data).affectedKeys()
          .hasOnly(fields.concat(['updatedAt', 'revision', 'lastOperationId']))
        && isStamped(data, resource.data.revision + 1);
    }

    function isOwnEdit(fields) {
      return isOwnChange(fields) && !resource.data.deleted;
    }

    // `erased` marks a record whose purge has started.
    function isOwnDeleteOrRestore() {
      let data = request.resource.data;
      return isOwnChange(['deleted', 'deletedAt'])
        && !('erased' in resource.data)
        && data.deleted is bool
        && data.deletedAt == (data.deleted ? request.time : null);
    }

    // Values

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // The schemas count code points. size() counts UTF-16 units, of which an emoji has two.
    function isText(value, maxLength) {
      return value is string
        && (value.size() <= maxLength || value.replace('(?s).', '_').size() <= maxLength);
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim() != '';
    }

    function isNullableText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isList(value, maxCount) {
      return value is list && value.size() <= maxCount;
    }

    function isMap(value, maxCount) {
      return value is map && value.size() <= maxCount;
    }

    function isInterval(start, end, allDay) {
      return start >= timestamp.date(1970, 1, 1)
        && end <= timestamp.date(2200, 1, 1)
        && start.toMillis() < end.toMillis()
        && allDay is bool
        && (!allDay || (start == start.date() && end == end.date()));
    }

    // Documents that only the server writes

    allow get: if isActiveMember();

    match /accounts/{userId} {
      allow get: if isCaller(userId);
      allow read: if isActiveMember() && canView('users', 'invitedBy');
    }

    match /participants/{copyId} {
      allow read: if isActiveMember() && isAboutCaller(resource.data) && hasAnyScope('events', 'view');
    }

    match /profiles/{personId} {
      allow read: if isActiveMember() && isAboutCaller(resource.data) && hasAnyScope('people', 'view');
    }

    match /notificationLogs/{logId} {
      allow read: if isActiveMember() && canView('events', 'parentOwnerId');
    }

    match /updates/{updateId} {
      allow read: if isActiveMember() && isAboutCaller(resource.data);
    }

    // Documents of one user, who can use them even when disabled

    match /accounts/{userId}/ops/{operationId} {
      function isValidReceipt(data) {
        return data.keys().hasOnly(['collection', 'recordId', 'createdAt'])
          && data.createdAt == request.time
          && getAfter(getDocumentPath(data.collection, data.recordId)).data.lastOperationId == operationId;
      }

      allow read: if isCaller(userId);
      allow create: if isCaller(userId) && isValidReceipt(request.resource.data);
    }

    match /accounts/{userId}/private/push {
      function isValidPushSettings(data) {
        return data.keys().hasOnly(['pushTokens', 'notificationsEnabled'])
          && isList(data.get('pushTokens', []), 100)
          && data.get('notificationsEnabled', true) is bool;
      }

      allow get: if isCaller(userId);
      allow create, update: if isCaller(userId)
        && exists(getDocumentPath('accounts', userId))
        && isValidPushSettings(request.resource.data);
    }

    // Records. Media keys are written only through the applyOperations Function, which checks each.

    match /events/{eventId} {
      function getEditableFields() {
        return ['title', 'typeId', 'start', 'end', 'allDay', 'timeZone', 'location', 'status',
          'notes', 'agencyNotes', 'custom', 'importUid', 'participants', 'participantIds'];
      }

      function isValidEvent(data) {
        return isRequiredText(data.title, 120)
          && isId(data.typeId)
          && isInterval(data.start, data.end, data.allDay)
          && data.end - data.start <= duration.value(336, 'h')
          && isNullableText(data.timeZone, 64)
          && isText(data.location, 300)
          && data.status in ['draft', 'confirmed', 'cancelled', 'done']
          && isText(data.notes, 10000)
          && isText(data.agencyNotes, 10000)
          && isMap(data.custom, 200)
          && isNullableText(data.importUid, 500)
          && isMap(data.participants, 500)
          && isList(data.participantIds, data.participants.size())
          && data.participantIds.toSet() == data.participants.keys().toSet();
      }

      allow read: if isActiveMember() && canView('events', 'createdBy');
      allow create: if isOwnCreate(eventId, getEditableFields().concat(['attachments']))
        && hasAnyScope('events', 'create')
        && isValidEvent(request.resource.data)
        && request.resource.data.attachments == {};
      allow update: if isOwnEdit(getEditableFields())
        && hasAnyScope('events', 'edit')
        && isValidEvent(request.resource.data);
      allow update: if isOwnDeleteOrRestore() && hasAnyScope('events', 'delete');
    }

    // Deleting or restoring a person affects their account, so only the Function does it.
    match /people/{personId} {
      function getEditableFields() {
        return ['kind', 'fullName', 'phone', 'email', 'sizes', 'tags', 'notes', 'custom'];
      }

      function isSize(value) {
        return value >= 1 && value <= 300;
      }

      function isValidSizes(sizes) {
        return sizes.keys().hasOnly(['height_cm', 'bust_cm', 'chest_cm', 'waist_cm', 'hips_cm',
            'collar_cm', 'inseam_cm', 'shoe_eu', 'dress', 'suit', 'hair', 'eyes'])
          && isSize(sizes.get('height_cm', 1))
          && isSize(sizes.get('bust_cm', 1))
          && isSize(sizes.get('chest_cm', 1))
          && isSize(sizes.get('waist_cm', 1))
          && isSize(sizes.get('hips_cm', 1))
          && isSize(sizes.get('collar_cm', 1))
          && isSize(sizes.get('inseam_cm', 1))
          && isSize(sizes.get('shoe_eu', 1))
          && isText(sizes.get('dress', ''), 60)
          && isText(sizes.get('suit', ''), 60)
          && isText(sizes.get('hair', ''), 60)
          && isText(sizes.get('eyes', ''), 60);
      }

      function isEmail(value) {
        return isText(value, 254) && value.matches('[^\\s@]+@[^\\s@.]+([.][^\\s@.]+)+');
      }

      function isValidPerson(data) {
        return data.kind in ['talent', 'staff', 'client', 'other']
          && isRequiredText(data.fullName, 120)
          && isNullableText(data.phone, 40)
          && (data.email == null || isEmail(data.email))
          && isValidSizes(data.sizes)
          && isList(data.tags, 30)
          && isText(data.notes, 10000)
          && isMap(data.custom, 200);
      }

      allow read: if isActiveMember() && canView('people', 'createdBy');
      allow create: if isOwnCreate(personId, getEditableFields().concat(['photoKeys', 'coverPhotoKey', 'accountState']))
        && hasAnyScope('people', 'create')
        && isValidPerson(request.resource.data)
        && request.resource.data.photoKeys == []
        && request.resource.data.coverPhotoKey == null
        && request.resource.data.accountState == null;
      allow update: if isOwnEdit(getEditableFields())
        && hasAnyScope('people', 'edit')
        && isValidPerson(request.resource.data);
    }

    match /eventTypes/{typeId} {
      function isValidEventType(data) {
        return isRequiredText(data.name, 60) && data.color.matches('#[0-9A-Fa-f]{6}');
      }

      allow read: if isActiveMember();
      allow create: if isOwnCreate(typeId, ['name', 'color'])
        && hasAnyScope('events', 'create')
        && isValidEventType(request.resource.data);
      allow update: if isOwnEdit(['name', 'color'])
        && hasAnyScope('events', 'edit')
        && isValidEventType(request.resource.data);
      allow update: if isOwnDeleteOrRestore() && hasAnyScope('events', 'delete');
    }

    match /templates/{templateId} {
      function getEditableFields() {
        return ['name', 'title', 'location', 'typeId', 'defaultDurationMin', 'notes',
          'agencyNotes', 'custom', 'defaultParticipants'];
      }

      function isValidTemplate(data) {
        return isRequiredText(data.name, 120)
          && isText(data.title, 120)
          && isText(data.location, 300)
          && isId(data.typeId)
          && data.defaultDurationMin is int
          && data.defaultDurationMin >= 1
          && data.defaultDurationMin <= 336 * 60
          && isText(data.notes, 10000)
          && isText(data.agencyNotes, 10000)
          && isMap(data.custom, 200)
          && isList(data.defaultParticipants, 500);
      }

      allow read: if isActiveMember() && canView('templates', 'createdBy');
      allow create: if isOwnCreate(templateId, getEditableFields())
        && hasAnyScope('templates', 'create')
        && isValidTemplate(request.resource.data);
      allow update: if isOwnEdit(getEditableFields())
        && hasAnyScope('templates', 'edit')
        && isValidTemplate(request.resource.data);
      allow update: if isOwnDeleteOrRestore() && hasAnyScope('templates', 'delete');
    }

    // The number of definitions is limited, so only the Function creates or restores one.
    match /fieldDefs/{fieldId} {
      // A talent with scope `own` holds only shared copies, unless they may create records.
      function holdsFullRecords(area) {
        return getAccount().role == 'talent'
          ? hasAnyScope(area, 'create') || getScope(area, 'view') == 'all'
          : hasAnyScope(area, 'view');
      }

      function needsFieldDef(data) {
        return data.visibleToTalent == true
          || (data.target == 'event'
            ? holdsFullRecords('events') || holdsFullRecords('templates')
            : holdsFullRecords('people'));
      }

      function isValidFieldDef(data) {
        return isRequiredText(data.name, 60)
          && isList(data.options, 200)
          && (data.type != 'select' || data.options.size() > 0)
          && data.order is number
          && data.visibleToTalent is bool;
      }

      allow read: if isActiveMember() && (needsFieldDef(resource.data) || canView('fields', 'createdBy'));
      allow update: if isOwnEdit(['name', 'options', 'order', 'visibleToTalent'])
        && hasAnyScope('fields', 'edit')
        && isValidFieldDef(request.resource.data);
      allow update: if isOwnDeleteOrRestore()
        && request.resource.data.deleted
        && hasAnyScope('fields', 'delete');
    }

    match /bookOuts/{bookOutId} {
      function getEditableFields() {
        return ['start', 'end', 'allDay', 'note'];
      }

      function canBookOut(data) {
        return isAboutCaller(data) || isInScope('people', 'edit', data, 'parentOwnerId');
      }

      function matchesPerson(data) {
        let person = get(getDocumentPath('people', data.personId)).data;
        return !person.deleted && data.parentOwnerId == person.createdBy;
      }

      function isValidBookOut(data) {
        return isInterval(data.start, data.end, data.allDay) && isText(data.note, 200);
      }

      allow read: if isActiveMember() && (isAboutCaller(resource.data) || canView('people', 'parentOwnerId'));
      allow create: if isOwnCreate(bookOutId, getEditableFields().concat(['personId', 'parentOwnerId']))
        && canBookOut(request.resource.data)
        && matchesPerson(request.resource.data)
        && isValidBookOut(request.resource.data);
      allow update: if isOwnEdit(getEditableFields())
        && canBookOut(resource.data)
        && isValidBookOut(request.resource.data);
      allow update: if isOwnDeleteOrRestore() && canBookOut(resource.data);
    }

    match /replies/{replyId} {
      function getEditableFields() {
        return ['answer', 'start', 'end', 'location'];
      }

      function matchesEvent(data) {
        let event = get(getDocumentPath('events', data.eventId)).data;
        return replyId == data.eventId + '_' + data.personId
          && !event.deleted
          && data.parentOwnerId == event.createdBy
          && event.participants[data.personId].booking != 'released';
      }

      function isValidReply(data) {
        return data.answer in ['accepted', 'declined']
          && isInterval(data.start, data.end, false)
          && isText(data.location, 300);
      }

      allow read: if isActiveMember() && (isAboutCaller(resource.data) || canView('events', 'parentOwnerId'));
      allow create: if isOwnCreate(replyId, getEditableFields().concat(['eventId', 'personId', 'parentOwnerId']))
        && isAboutCaller(request.resource.data)
        && matchesEvent(request.resource.data)
        && isValidReply(request.resource.data);
      allow update: if isOwnEdit(getEditableFields())
        && isAboutCaller(resource.data)
        && isValidReply(request.resource.data);
    }
  }
}
