rules_version = '2';

// Whatever is not matched here is closed to clients: cursors, tombstones, purchases, reports and deleted accounts.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token stays valid for up to an hour after its account is deleted.
    function isActiveAccount() {
      return request.auth != null && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
    }

    function isUser(userId) {
      return isActiveAccount() && request.auth.uid == userId;
    }

    function getOwnDocumentPath(projectId, subcollection) {
      return /databases/$(database)/documents/projects/$(projectId)/$(subcollection)/$(request.auth.uid);
    }

    // Tests the membership rather than the project, whose document changes with every edit.
    // Deleting an account removes its memberships.
    function isMember(projectId) {
      let membershipPath = getOwnDocumentPath(projectId, 'memberships');
      return request.auth != null && exists(membershipPath) && get(membershipPath).data.projectDeletedAt == null;
    }

    function isThatMember(projectId, userId) {
      return isMember(projectId) && request.auth.uid == userId;
    }

    function hasExactly(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 128);
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isName(value) {
      return isText(value, 80);
    }

    function isMessage(data) {
      let positionMs = data.get('positionMs', null);
      return data.keys().hasOnly(['senderId', 'senderName', 'text', 'clientMessageId', 'positionMs', 'sentAt'])
        && isText(data.text, 2000)
        && isId(data.clientMessageId)
        && (positionMs == null || (positionMs is number && positionMs >= 0 && positionMs <= 3600000))
        && data.sentAt == request.time;
    }

    function isPresence(data) {
      return hasExactly(data, ['selectedClipId', 'updatedAt'])
        && isOptionalId(data.selectedClipId)
        && data.updatedAt == request.time;
    }

    function isGroupParticipant(data) {
      return hasExactly(data, ['recordingId', 'state', 'assetId', 'trackId', 'isMuted', 'updatedAt'])
        && data.state in ['ready', 'recording', 'left']
        && isOptionalId(data.assetId)
        && isOptionalId(data.trackId)
        && data.isMuted is bool
        && data.updatedAt == request.time;
    }

    function isTalkbackSignal(data) {
      return hasExactly(data, ['sessionId', 'connectionId', 'descriptions', 'updatedAt'])
        && isId(data.connectionId)
        && data.descriptions is map
        && data.descriptions.size() <= 16
        && data.updatedAt == request.time;
    }

    function isBlock(data, blockedUserId) {
      return hasExactly(data, ['blockedUserId', 'displayName', 'createdAt'])
        && data.blockedUserId == blockedUserId
        && isName(data.displayName)
        && data.createdAt == request.time;
    }

    match /users/{userId} {
      allow read: if isUser(userId);
      allow create, update: if isUser(userId)
        && hasExactly(request.resource.data, ['displayName'])
        && isName(request.resource.data.displayName);

      match /blocks/{blockedUserId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isBlock(request.resource.data, blockedUserId);
      }
    }

    match /subscriptions/{userId} {
      allow read: if isUser(userId);
    }

    match /projectSummaries/{projectId} {
      allow read: if isActiveAccount() && request.auth.uid in resource.data.memberIds;
    }

    match /invites/{inviteId} {
      allow read: if isThatMember(resource.data.projectId, resource.data.ownerId);
    }

    match /{catalogCollection}/{documentId} {
      allow read: if catalogCollection in ['instruments', 'loops', 'catalog'] && isActiveAccount();
    }

    match /projects/{projectId} {
      allow get: if isMember(projectId);

      match /{subcollection}/{documentId} {
        allow read: if isMember(projectId) && subcollection in [
          'memberships', 'tracks', 'clips', 'effects', 'markers', 'operations', 'assets', 'exports',
          'messages', 'presence', 'groupRecordings', 'groupParticipants', 'talkbackSignals'
        ];
      }

      match /messages/{messageId} {
        allow create: if isThatMember(projectId, request.resource.data.senderId)
          && isMessage(request.resource.data)
          && request.resource.data.senderName == get(getOwnDocumentPath(projectId, 'memberships')).data.displayName;
      }

      match /presence/{userId} {
        allow create, update: if isThatMember(projectId, userId) && isPresence(request.resource.data);
        allow delete: if isThatMember(projectId, userId);
      }

      // Only joinGroupRecording creates the document or changes its recording, because it counts the participants.
      match /groupParticipants/{userId} {
        allow update: if isThatMember(projectId, userId)
          && isGroupParticipant(request.resource.data)
          && request.resource.data.recordingId == resource.data.recordingId;
        allow delete: if isThatMember(projectId, userId);
      }

      match /talkbackSignals/{userId} {
        allow create, update: if isThatMember(projectId, userId)
          && isTalkbackSignal(request.resource.data)
          && request.resource.data.sessionId == get(getOwnDocumentPath(projectId, 'groupParticipants')).data.recordingId;
        allow delete: if isThatMember(projectId, userId);
      }
    }
  }
}
