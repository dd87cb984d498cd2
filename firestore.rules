rules_version = '2';

// Anything that is not allowed below is denied: every delete, and all access to shareCodes,
// watches, purchases, feedback and rateLimits. docs/security.md has the full table.
//
// A push is checked as `access ? validation : false`. The emulator evaluates a rule up to three times
// while it resolves lookups, and with `&&` it would repeat the validation each time.
service cloud.firestore {
  match /databases/{database}/documents {

    match /entitlements/{uid} {
      allow get: if isOrganizer() && request.auth.uid == uid;
    }

    match /players/{playerId} {
      // A push reads a player in a transaction before it creates that player.
      allow get: if isMissingOrOwned() && isPro();
      allow list: if isOwnerOf(resource.data) && isPro();
      allow create, update: if isMissingOrOwned()
        && isOwnerOf(request.resource.data)
        && isPro()
        && isValidPlayer(request.resource.data, playerId);
    }

    match /sessions/{sessionId} {
      allow get: if isMissingOrOwned() || isSpectatorOf(resource.data);
      allow list: if isOwnerOf(resource.data) && isPro();
      allow create: if isOwnerOf(request.resource.data) && isPro()
        ? !request.resource.data.keys().hasAny(getLinkFields())
          && isValidSession(request.resource.data, sessionId)
        : false;
      allow update: if canPushTo(resource.data) && isOwnerOf(request.resource.data)
        ? !request.resource.data.diff(resource.data).affectedKeys().hasAny(getLinkFields())
          && isValidSession(request.resource.data, sessionId)
        : false;

      match /sync/head {
        // A pull reads the head even if the head or its parent does not exist.
        allow get: if isMissingOrOwned();
        // A push does not read the head, so only these two conditions refuse a stale one.
        allow create: if isPartOfPush()
          && isValidHead(request.resource.data)
          && request.resource.data.revision == 1;
        allow update: if isPartOfPush()
          && isValidHead(request.resource.data)
          && request.resource.data.revision == resource.data.revision + 1;
      }

      match /sessionPlayers/{playerId} {
        allow read: if isOwnerOf(getSession()) || isSpectatorOf(getSession());
        allow create, update: if isPartOfPush()
          ? isValidSessionPlayer(request.resource.data, playerId)
          : false;
      }

      match /courts/{courtId} {
        allow read: if isOwnerOf(getSession()) || isSpectatorOf(getSession());
        allow create, update: if isPartOfPush()
          ? isValidCourt(request.resource.data, courtId)
          : false;
      }

      match /matches/{matchId} {
        // Sharing the match history is a paid feature, so spectators get only unfinished matches.
        allow read: if isOwnerOf(getSession())
          || (isSpectatorOf(getSession()) && resource.data.status in ['queued', 'onCourt']);
        allow create, update: if isPartOfPush()
          ? isValidMatch(request.resource.data, matchId)
          : false;
      }

      match /partnerLocks/{lockId} {
        allow read: if isOwnerOf(getSession());
        allow create, update: if isPartOfPush()
          ? isValidPartnerLock(request.resource.data, lockId)
          : false;
      }

      function getSession() {
        return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
      }

      function isSpectatorOf(session) {
        return request.auth != null
          && request.auth.token.get('sessionId', null) == sessionId
          && request.auth.token.linkId == session.get('linkId', null)
          && isInFuture(request.auth.token.expiresAt)
          && isShared(session);
      }

      // A child's own ownerId proves nothing, so this checks the parent as the push leaves it.
      // A push of any size looks up two documents: that parent and the caller's entitlement.
      function isPartOfPush() {
        let session = getAfter(/databases/$(database)/documents/sessions/$(sessionId)).data;
        return isOwnerOf(request.resource.data)
          && canPushTo(session)
          && request.resource.data.revision == session.revision;
      }
    }

    // Roles

    function isOrganizer() {
      return request.auth != null && !('linkId' in request.auth.token);
    }

    function isOwnerOf(data) {
      return isOrganizer() && data.ownerId == request.auth.uid;
    }

    function isMissingOrOwned() {
      return resource == null ? isOrganizer() : isOwnerOf(resource.data);
    }

    function isPro() {
      let entitlement = get(/databases/$(database)/documents/entitlements/$(request.auth.uid)).data;
      return entitlement.plan == 'pro' && isInFuture(entitlement.paidUntil);
    }

    function isShared(session) {
      return isInFuture(session.get('sharedUntil', null));
    }

    function canPushTo(session) {
      return isOwnerOf(session) && !('isDeleting' in session) && (isShared(session) || isPro());
    }

    function isInFuture(time) {
      return time is number && time > request.time.toMillis();
    }

    // The session fields that only the server writes.
    function getLinkFields() {
      return ['sharedUntil', 'linkId'];
    }

    // Documents. These mirror types/cloud.ts. `hasOnly` rejects an unknown field, and reading a
    // missing field is an error, which also denies the write.

    function isValidHead(head) {
      return head.keys().hasOnly(['ownerId', 'revision']);
    }

    // `stampedFields` merge between devices; `otherFields` are derived or set by the push.
    function isValidRecord(record, id, stampedFields, otherFields) {
      let fields = ['id', 'ownerId', 'stamps'].concat(stampedFields).concat(otherFields);
      return record.keys().hasOnly(fields)
        && record.id == id
        && isId(id)
        && record.stamps.keys().hasOnly(stampedFields)
        && isIdList(record.stamps.values(), stampedFields.size());
    }

    function isValidPlayer(player, id) {
      let fields = [
        'name', 'skill', 'gender', 'externalRating', 'externalId', 'createdAt', 'deletedAt'
      ];
      return isValidRecord(player, id, fields, ['syncedAt'])
        && isName(player.name, 30)
        && isNumberBetween(player.skill, 1, 5.5)
        && player.gender in ['M', 'F', 'U']
        && (player.externalRating == null || isNumberBetween(player.externalRating, 2, 8))
        && (player.externalId in [null, ''] || isName(player.externalId, 30))
        && player.createdAt is number
        && isNumberOrNull(player.deletedAt)
        && player.syncedAt == request.time;
    }

    function isValidSession(session, id) {
      let fields = [
        'name', 'mode', 'targetScore', 'matchMinutes', 'winBy', 'shareCode', 'startedAt',
        'playStartedAt', 'isLastGames', 'endedAt', 'bracket'
      ];
      let otherFields = [
        'revision', 'status', 'updatedAt', 'syncedAt', 'waitingIds', 'typicalGameMs', 'upFirstId',
        'upFirstTurns', 'liveMatchIds'
      ];
      return isValidRecord(session, id, fields, otherFields.concat(getLinkFields()))
        && isName(session.name, 60)
        && session.mode in ['smart', 'mixed', 'skill', 'fcfo', 'roundRobinIndividual']
        && session.targetScore in [11, 15, 21]
        && (session.matchMinutes == null || isNumberBetween(session.matchMinutes, 5, 60))
        && session.winBy == 2
        && session.shareCode.matches('[0-9A-Z]{8}')
        && session.startedAt is number
        && isNumberOrNull(session.playStartedAt)
        && session.isLastGames is bool
        && isNumberOrNull(session.endedAt)
        && (session.bracket == null || isValidBracket(session.bracket))
        && isCount(session.revision)
        && session.status == (session.endedAt == null ? 'active' : 'ended')
        && session.updatedAt is number
        && session.syncedAt == request.time
        && isIdList(session.get('liveMatchIds', []), 5000)
        && isValidQueueDigest(session);
    }

    function isValidQueueDigest(digest) {
      return isIdList(digest.waitingIds, 5000)
        && digest.typicalGameMs is number
        && isIdOrNull(digest.upFirstId)
        && isIdList(digest.upFirstTurns.keys(), 4)
        && isIdList(digest.upFirstTurns.values(), 4);
    }

    function isValidBracket(bracket) {
      return bracket.keys().hasOnly(['id', 'format', 'teams'])
        && isId(bracket.id)
        && bracket.format in ['singleElimination', 'roundRobin']
        && bracket.teams is list
        && bracket.teams.size() <= 2500;
    }

    function isValidSessionPlayer(player, id) {
      let attendance = player.attendance;
      return isValidRecord(player, id, ['name', 'attendance'], ['revision'])
        && isName(player.name, 30)
        && attendance.keys().hasOnly([
          'status', 'joinedAt', 'joinStamp', 'joinIndex', 'earlierJoinTimes', 'gamesCredit'
        ])
        && attendance.status in ['checkedIn', 'onBreak', 'checkedOut']
        && attendance.joinedAt is number
        && isId(attendance.joinStamp)
        && isCount(attendance.joinIndex)
        && attendance.earlierJoinTimes is list
        && attendance.earlierJoinTimes.size() <= 20
        && attendance.gamesCredit is number;
    }

    function isValidCourt(court, id) {
      return isValidRecord(court, id, ['label', 'order', 'status'], ['revision'])
        && isName(court.label, 20)
        && isCount(court.order)
        && court.status in ['open', 'held', 'paused', 'removed'];
    }

    function isValidPartnerLock(lock, id) {
      return isValidRecord(lock, id, ['playerAId', 'playerBId', 'deletedAt'], ['revision'])
        && isId(lock.playerAId)
        && isId(lock.playerBId)
        && isNumberOrNull(lock.deletedAt);
    }

    // `match` is a reserved word, so the parameter is named `data`.
    function isValidMatch(data, id) {
      let fields = [
        'teamA', 'teamB', 'selection', 'fixture', 'originalId', 'placement', 'startCount',
        'liveScore', 'result'
      ];
      return isValidRecord(data, id, fields, ['revision', 'status'])
        && isIdList(data.teamA, 3)
        && isIdList(data.teamB, 2)
        && isValidSelection(data.selection)
        && (data.fixture == null || isValidFixture(data.fixture))
        && isIdOrNull(data.originalId)
        && isValidPlacement(data.placement)
        && isCount(data.startCount)
        && data.liveScore.keys().hasOnly(['scoreA', 'scoreB'])
        && isValidScore(data.liveScore)
        && (data.result == null
          ? data.status in ['queued', 'onCourt', 'voided']
          : data.status in ['finished', 'voided'] && isValidResult(data.result));
    }

    function isValidSelection(selection) {
      return selection.keys().hasOnly(['reason', 'fallback', 'skippedIds', 'round'])
        && selection.reason in [
          'queueOrder', 'variety', 'balance', 'mode', 'partnerLock', 'round', 'manual'
        ]
        && selection.fallback in [null, 'notMixed', 'mergedTiers']
        && isIdList(selection.skippedIds, 5000)
        && (selection.round == null || isCount(selection.round));
    }

    function isValidFixture(fixture) {
      return fixture.keys().hasOnly(['bracketId', 'round', 'index', 'teamIndexes'])
        && isId(fixture.bracketId)
        && isCount(fixture.round)
        && isCount(fixture.index)
        && fixture.teamIndexes.size() == 2
        && isCount(fixture.teamIndexes[0])
        && isCount(fixture.teamIndexes[1]);
    }

    function isValidPlacement(placement) {
      return placement.keys().hasOnly([
          'state', 'courtId', 'queuePos', 'isReturned', 'startedAt', 'endsAt', 'startedByMatchId'
        ])
        && placement.state in ['queued', 'onCourt', 'calledOff', 'discarded']
        && isIdOrNull(placement.courtId)
        && isNumberOrNull(placement.queuePos)
        && placement.isReturned is bool
        && isNumberOrNull(placement.startedAt)
        && isNumberOrNull(placement.endsAt)
        && isIdOrNull(placement.startedByMatchId);
    }

    function isValidResult(result) {
      return result.keys().hasOnly([
          'scoreA', 'scoreB', 'finishedAt', 'finishStamp', 'isStruck', 'calledIds'
        ])
        && isValidScore(result)
        && result.finishedAt is number
        && isId(result.finishStamp)
        && result.isStruck is bool
        && isIdList(result.calledIds, 4);
    }

    function isValidScore(score) {
      return isCount(score.scoreA) && score.scoreA <= 99
        && isCount(score.scoreB) && score.scoreB <= 99;
    }

    // Values

    // Also matches stamps.
    function isId(value) {
      return value.matches('[\\w-]{1,128}');
    }

    function isIdOrNull(value) {
      return value == null || isId(value);
    }

    // Rules have no loops, so the elements are checked as one string. `join` converts other types
    // to strings, which the comparison after `split` detects.
    function isIdList(values, maxCount) {
      return values == [] || (
        values.size() <= maxCount
        && values.join(',').split(',') == values
        && (values.join(',') + ',').matches('([\\w-]{1,128},)+')
      );
    }

    // A pattern counts code points, as the app does. `size()` would count an emoji twice.
    function isName(value, maxLength) {
      return value.matches('(?s).{1,' + string(maxLength) + '}');
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isNumberOrNull(value) {
      return value == null || value is number;
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }
  }
}
