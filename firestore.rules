rules_version = '2';

// Everything is denied unless a rule allows it. A client writes only documents that it owns, and only
// listed fields. Roles, plans, balances and all shared state are written by functions.
service cloud.firestore {
  match /databases/{database}/documents {

    // ─── Sessions ────────────────────────────────────────────────────────────
    // A token opens nothing unless its sessionId claim is in the user's grants.

    function getSessions() {
      return get(/databases/$(database)/documents/sessionGrants/$(request.auth.uid)).data.sessions;
    }

    function hasSession() {
      return request.auth != null && 'sessionId' in request.auth.token && request.auth.token.sessionId in getSessions();
    }

    function isUser(userId) {
      return hasSession() && request.auth.uid == userId;
    }

    // Without the account's own sign-in, a session changes account-wide settings only if it opens every workspace.
    function canManageAccount(accountWorkspaceIds) {
      let session = getSessions()[request.auth.token.sessionId];
      return session.hasAccountAccess || accountWorkspaceIds.hasOnly(session.workspaceIds);
    }

    // ─── Field checks ────────────────────────────────────────────────────────

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasAll(keys) && request.resource.data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    // The token of a mention or a channel counts as one character, since it can be longer than the name that was typed.
    function isMessageText(value) {
      return isText(value, 8000) && value.replace('<@[A-Za-z0-9,|_-]+>|<#[^<> ]+>', '@').size() <= 4000;
    }

    // Up to 50 ids, '@channel' or '@here'. Rules have no loops; only a list of strings survives join and split unchanged.
    function isMentionList(value) {
      return value == [] || (value is list && value.size() <= 50 && value.join(',').split(',') == value
        && (value.join(',') + ',').matches('((@channel|@here|[A-Za-z0-9][A-Za-z0-9_-]{0,127}),)+'));
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isLine(value, maxLength) {
      return isText(value, maxLength) && value.matches('[^\\n\\v\\f\\r\\x{85}\\x{2028}\\x{2029}]*');
    }

    // Limits the rate of a document that others listen to, or that starts a trigger.
    function isIntervalOver(fieldName, intervalMs) {
      return resource == null
        || request.time >= resource.data.get(fieldName, timestamp.value(0)) + duration.value(intervalMs, 'ms');
    }

    // ─── Server status ───────────────────────────────────────────────────────

    match /system/status {
      allow get: if hasSession();
    }

    // ─── Accounts ────────────────────────────────────────────────────────────

    match /sessionGrants/{userId} {
      allow get: if isUser(userId);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && canManageAccount(resource.data.workspaceIds)
        && changesOnly(['displayName']) && isLine(request.resource.data.displayName, 60)
        && isIntervalOver('renameLockEndsAt', 0);
    }

    // ─── Workspaces ──────────────────────────────────────────────────────────

    match /workspaces/{workspaceId} {
      function isMember() {
        return hasSession() && workspaceId in getSessions()[request.auth.token.sessionId].workspaceIds;
      }

      function isOwner(userId) {
        return isMember() && request.auth.uid == userId;
      }

      // hasPermission, canRead and canPost restate domain/access. tests/rules/access.test.ts keeps them equal.
      function hasPermission(permission) {
        let rolesByPermission = {
          'readPublicChannels': ['member', 'admin'],
          'readDirectory': ['member', 'admin', 'app'],
          'postMessages': ['guest', 'member', 'admin', 'app'],
          'makePurchases': ['member', 'admin'],
          'importHistory': ['admin'],
          'readAuditLog': ['admin'],
          'manageReports': ['admin']
        };
        return isMember()
          && get(/databases/$(database)/documents/workspaces/$(workspaceId)/members/$(request.auth.uid)).data.role in rolesByPermission[permission];
      }

      function getConversation(conversationId) {
        return get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)).data;
      }

      // A joined conversation is checked first, which saves the read of the role.
      function canRead(conversation) {
        return (isMember() && request.auth.uid in conversation.memberIds)
          || (conversation.isPublic == true && hasPermission('readPublicChannels'));
      }

      // Only a one-to-one DM is checked: a group's members would exceed the limit of 10 reads a request.
      function isBlockedByPeer(conversation) {
        return conversation.type == 'dm' && conversation.memberIds.size() == 2
          && exists(/databases/$(database)/documents/workspaces/$(workspaceId)/members/$(conversation.memberIds.removeAll([request.auth.uid])[0])/memberBlocks/$(request.auth.uid));
      }

      function canPost(conversation) {
        return hasPermission('postMessages') && request.auth.uid in conversation.memberIds && conversation.archivedAt == null
          && !conversation.get('hasDepartedMember', false) && !isBlockedByPeer(conversation);
      }

      // A reply that is also sent to the channel needs the access of a top-level message.
      function getVisibleParentId(message) {
        return message.get('isBroadcast', false) == true ? null : message.parentId;
      }

      function canPostIn(conversation, parentId) {
        return canPost(conversation)
          && (parentId != null || conversation.get('posterIds', null) == null || request.auth.uid in conversation.posterIds);
      }

      function isReadableMessage(conversationId, messageId) {
        return isId(messageId) && canRead(getConversation(conversationId))
          && exists(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)/messages/$(messageId));
      }

      allow get: if isMember();

      match /members/{userId} {
        allow get: if isOwner(userId);
        allow read: if hasPermission('readDirectory');

        match /conversationMemberships/{conversationId} {
          allow read: if isOwner(userId);
        }

        match /pushState/unread {
          allow get: if isOwner(userId);
        }

        match /pushState/desk {
          allow create, update: if isOwner(userId) && hasExactKeys(['updatedAt'])
            && request.resource.data.updatedAt == request.time;
        }

        match /commandRuns/{runId} {
          allow get: if isOwner(userId);
        }

        match /notifications/{notificationId} {
          allow read: if isOwner(userId);
          allow update: if isOwner(userId) && changesOnly(['read']) && request.resource.data.read is bool;
        }

        // Restates the limits of domain/messages/messageCounter.ts.
        match /messageCounters/current {
          function isIncrement(counter, previous) {
            return counter.diff(previous).affectedKeys().hasOnly(['messageKey', 'hasChannelMention', 'countedAt', 'messageCount', 'channelMentionCount'])
              && isText(counter.messageKey, 257)
              && counter.countedAt == request.time
              && counter.messageCount == previous.get('messageCount', 0) + 1
              && counter.messageCount <= 300
              && counter.channelMentionCount == previous.get('channelMentionCount', 0) + (counter.hasChannelMention ? 1 : 0)
              && counter.channelMentionCount <= 20;
          }

          function isReset(counter) {
            return changesOnly(['messageCount', 'channelMentionCount', 'resetAt'])
              && counter.messageCount == 0
              && counter.channelMentionCount == 0
              && counter.resetAt == request.time
              && request.time >= resource.data.get('resetAt', timestamp.value(0)) + duration.value(10, 'm');
          }

          allow get: if isOwner(userId);
          allow create: if isOwner(userId) && isIncrement(request.resource.data, {});
          allow update: if isOwner(userId) && (isIncrement(request.resource.data, resource.data) || isReset(request.resource.data));
        }

        // The range, in epoch milliseconds, excludes NaN and the infinities.
        function isReadState() {
          let position = request.resource.data.readPosition;
          return hasExactKeys(['readPosition']) && position is number && position >= -1 && position < 10000000000000;
        }

        match /threadReadStates/{threadId} {
          allow read: if isOwner(userId);
          allow create: if isOwner(userId) && isReadState() && threadId.split(':').size() == 2
            && isReadableMessage(threadId.split(':')[0], threadId.split(':')[1]);
          allow update: if isOwner(userId) && isReadState();
        }

        match /settings/homeLayout {
          function isLineList(value, maxSize, linePattern) {
            return value == [] || (value is list && value.size() <= maxSize && value.join('\n').split('\n') == value
              && (value.join('\n') + '\n').matches('(' + linePattern + '\n)+'));
          }

          function isHomeLayout(data) {
            let sectionNames = data.get('sectionNames', {});
            let collapsedSections = data.get('collapsedSections', {});
            return data.keys().hasOnly(['sectionNames', 'sectionOrder', 'conversationSections', 'collapsedSections', 'isRecentFirst'])
              && isLineList(sectionNames.values(), 20, '.{1,40}')
              && isLineList(data.get('sectionOrder', []), 40, '[A-Za-z0-9-]{1,36}')
              && isLineList(data.get('conversationSections', {}).values(), 5000, '[A-Za-z0-9-]{1,36}')
              && collapsedSections.size() <= 100 && collapsedSections.values().hasOnly([true, false])
              && data.get('isRecentFirst', false) is bool;
          }

          allow get: if isOwner(userId);
          allow create, update: if isOwner(userId) && isHomeLayout(request.resource.data);
        }

        match /settings/catchUp {
          allow get: if isOwner(userId);
          allow create, update: if isOwner(userId) && hasExactKeys(['decisionPosition'])
            && request.resource.data.decisionPosition is int;
        }

        match /favoriteConversations/{conversationId} {
          allow read, delete: if isOwner(userId);
          allow create, update: if isOwner(userId) && hasExactKeys([]) && canRead(getConversation(conversationId));
        }

        match /savedMessages/{savedMessageId} {
          function isSavedMessage(saved) {
            return hasExactKeys(['workspaceId', 'userId', 'conversationId', 'messageId', 'savedAt', 'remindAt'])
              && saved.workspaceId == workspaceId
              && saved.userId == userId
              && savedMessageId == saved.conversationId + ':' + saved.messageId
              && saved.savedAt is timestamp
              && (saved.remindAt == null || saved.remindAt > request.time);
          }

          allow read, delete: if isOwner(userId);
          allow create, update: if isOwner(userId) && isSavedMessage(request.resource.data)
            && isReadableMessage(request.resource.data.conversationId, request.resource.data.messageId);
        }

        // The server checks access again, and takes the files from their manifest, when it sends the message.
        match /scheduledMessages/{messageId} {
          function isScheduledMessage(message) {
            return hasExactKeys(['workspaceId', 'authorId', 'conversationId', 'parentId', 'text', 'quotedId', 'mentions',
                'attachmentIds', 'attachments', 'isBroadcast', 'sendAt', 'failureCode'])
              && isId(messageId) && isId(message.conversationId)
              && message.workspaceId == workspaceId
              && message.authorId == userId
              && isOptionalId(message.parentId)
              && isOptionalId(message.quotedId)
              && (isMessageText(message.text) || (message.text == '' && message.attachmentIds != []))
              && isMentionList(message.mentions)
              && message.attachmentIds is list && message.attachmentIds.size() <= 10
              && message.attachments is list && message.attachments.size() == message.attachmentIds.size()
              && (message.isBroadcast == false || (message.isBroadcast == true && message.parentId != null))
              && message.sendAt < request.time + duration.value(121, 'd')
              && message.failureCode == null;
          }

          allow read: if isOwner(userId);
          allow create, update: if isOwner(userId) && isScheduledMessage(request.resource.data)
            && canPostIn(getConversation(request.resource.data.conversationId), getVisibleParentId(request.resource.data));
          // A refusal tells the author that the message has been sent.
          allow delete: if isOwner(userId) && resource != null;
        }

        // The blocked person can get the one document, so that the app can say why their message was refused.
        match /memberBlocks/{blockedUserId} {
          allow read, delete: if isOwner(userId);
          allow get: if isOwner(blockedUserId);
          allow create, update: if isOwner(userId) && hasExactKeys(['blockedUserId', 'createdAt'])
            && request.resource.data.blockedUserId == blockedUserId
            && request.resource.data.createdAt is timestamp
            && blockedUserId != userId
            && exists(/databases/$(database)/documents/workspaces/$(workspaceId)/members/$(blockedUserId));
        }

        match /readStates/{conversationId} {
          allow read: if isOwner(userId);
          allow create: if isOwner(userId) && isReadState() && canRead(getConversation(conversationId));
          allow update: if isOwner(userId) && isReadState();
        }
      }

      match /userGroups/{groupId} {
        allow read: if hasPermission('readDirectory');
      }

      match /emojiIndex/current {
        allow get: if isMember();
      }

      match /emojiImages/{imageId} {
        allow get: if isMember();
      }

      match /usage/current {
        allow get: if hasPermission('makePurchases');
      }

      match /purchases/{purchaseId} {
        allow read: if hasPermission('makePurchases');
      }

      match /attachments/{attachmentId} {
        allow read: if resource.data.status == 'sent' && canRead(getConversation(resource.data.conversationId));
      }

      match /notificationPreferences/{userId} {
        function isMapOf(value, allowedValues, maxSize, maxKeysLength) {
          return value is map && value.size() <= maxSize && value.values().hasOnly(allowedValues)
            && value.keys().join('').toUtf8().size() <= maxKeysLength;
        }

        function isMinuteOfDay(value) {
          return value is int && value >= 0 && value < 1440;
        }

        function isQuietHours(value) {
          return value.keys().hasOnly(['isEnabled', 'startMinute', 'endMinute', 'allDayWeekdays', 'timeZone'])
            && value.isEnabled is bool
            && isMinuteOfDay(value.startMinute)
            && isMinuteOfDay(value.endMinute)
            && value.allDayWeekdays.size() <= 7
            && value.allDayWeekdays.hasOnly(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'])
            && isText(value.timeZone, 64);
        }

        // The server finds changed keywords by their time.
        function hasValidKeywords(data, previous) {
          return !data.diff(previous).affectedKeys().hasAny(['keywords', 'keywordsUpdatedAt'])
            || (data.keywords is string && data.keywords.size() <= 500 && data.keywordsUpdatedAt == request.time);
        }

        function isPreferences(data) {
          return data.keys().hasOnly(['enabledTypes', 'conversationLevels', 'pausedUntil', 'quietHours',
              'isEmailEnabled', 'keywords', 'keywordsUpdatedAt'])
            && data.get('isEmailEnabled', true) is bool
            && hasValidKeywords(data, resource == null ? {} : resource.data)
            && isMapOf(data.get('enabledTypes', {}), [true, false], 20, 400)
            && isMapOf(data.get('conversationLevels', {}), ['all', 'mentions', 'muted'], 3000, 75000)
            && data.get('pausedUntil', 0) is int
            && (!('quietHours' in data) || isQuietHours(data.quietHours));
        }

        allow get: if isOwner(userId);
        allow create, update: if isOwner(userId) && isPreferences(request.resource.data);
      }

      // Without `list`, no client can listen to the presence of the whole workspace in one query.
      match /presence/{userId} {
        allow get: if hasPermission('readDirectory');
        allow create, update: if isOwner(userId) && hasExactKeys(['isActive', 'timeZone', 'updatedAt'])
          && request.resource.data.isActive is bool
          && isText(request.resource.data.timeZone, 64)
          && request.resource.data.updatedAt == request.time
          // Going offline never waits, since an app in the background cannot repeat a refused write.
          && (isIntervalOver('updatedAt', 500) || (resource.data.isActive && !request.resource.data.isActive));
      }

      match /exports/{exportId} {
        allow get: if isOwner(exportId.split(':')[1]);
      }

      // A report names private channels, so other admins do not read it.
      match /imports/{importId} {
        allow read: if hasPermission('importHistory') && resource.data.creatorId == request.auth.uid;

        match /skippedItems/{itemId} {
          allow read: if hasPermission('importHistory')
            && get(/databases/$(database)/documents/workspaces/$(workspaceId)/imports/$(importId)).data.creatorId == request.auth.uid;
        }
      }

      match /auditEntries/{entryId} {
        allow read: if hasPermission('readAuditLog');
      }

      match /reports/{reportId} {
        allow read: if hasPermission('manageReports') && resource.data.reportedUserId != request.auth.uid;
      }

      match /tasks/{taskId} {
        function isStatusChange(task) {
          return changesOnly(['status', 'completedAt', 'completerId'])
            && ((task.status == 'done' && task.completedAt == request.time && task.completerId == request.auth.uid)
              || (task.status == 'open' && task.completedAt == null && task.completerId == null));
        }

        // A listener on a task has to receive its deletion.
        allow get: if isMember() && resource == null;
        allow read: if isMember() && request.auth.uid in resource.data.readerIds;
        allow read: if resource.data.isPrivate == false && canRead(getConversation(resource.data.sourceConversationId));
        allow update: if isOwner(resource.data.ownerId) && isStatusChange(request.resource.data);
      }

      match /decisions/{decisionId} {
        allow get: if isMember() && resource == null;
        allow read: if canRead(getConversation(resource.data.sourceConversationId));
      }

      match /conversationSummaries/{conversationId} {
        allow read: if canRead(resource.data);
        // The summary of a public channel lists no members.
        allow get: if isMember()
          && exists(/databases/$(database)/documents/workspaces/$(workspaceId)/members/$(request.auth.uid)/conversationMemberships/$(conversationId));
      }

      // A thread's id is its conversation's id, a colon, and its parent's id.
      match /threads/{threadId} {
        allow get: if canRead(getConversation(threadId.split(':')[0]));
        allow list: if isMember() && request.auth.uid in resource.data.followerIds;
      }

      match /conversations/{conversationId} {
        allow get: if canRead(resource.data);
        allow list: if isMember() && request.auth.uid in resource.data.memberIds;

        match /meetingNotes/{callId} {
          function hasJoinedCall(userId) {
            return userId in get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)/calls/$(callId)).data.participantIds;
          }

          allow get: if canRead(getConversation(conversationId));

          match /noteSections/{userId} {
            allow read: if canRead(getConversation(conversationId));
            allow create, update: if isOwner(userId) && hasExactKeys(['body', 'lineIds', 'revision', 'updatedAt'])
              && request.resource.data.revision == (resource == null ? 1 : resource.data.revision + 1)
              && request.resource.data.body is string
              && request.resource.data.body.size() <= 20000
              && request.resource.data.lineIds is list
              && request.resource.data.lineIds.join(',').size() <= 120000
              && request.resource.data.updatedAt == request.time
              && isIntervalOver('updatedAt', 500)
              && canPost(getConversation(conversationId))
              && hasJoinedCall(userId);
          }

          match /transcriptSegments/{segmentId} {
            allow read: if canRead(getConversation(conversationId));
          }
        }

        match /calls/{callId} {
          function getCall() {
            return get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)/calls/$(callId)).data;
          }

          allow get: if canRead(getConversation(conversationId));

          match /callMediaStates/{userId} {
            allow read: if canRead(getConversation(conversationId));
            allow create, update: if isOwner(userId) && hasExactKeys(['isMuted', 'videoSource', 'handRaisedAt'])
              && (request.resource.data.handRaisedAt == null || request.resource.data.handRaisedAt is timestamp)
              && request.resource.data.isMuted is bool
              && request.resource.data.videoSource in ['none', 'camera', 'screen']
              && userId in getCall().participantIds
              && getCall().endedAt == null;
          }

          // Only two connections that functions have admitted can signal each other, so the caps hold for peer-to-peer media.
          match /callSignals/{signalId} {
            function isSignal(signal) {
              return hasExactKeys(['sender', 'recipient', 'payload', 'expiresAt'])
                && signalId == signal.sender.userId + ':' + signal.recipient.userId
                && isText(signal.payload, 65536)
                && signal.expiresAt is timestamp
                && getCall().connections.hasAll([signal.sender, signal.recipient]);
            }

            allow read: if isOwner(resource.data.recipient.userId);
            allow create, update: if isOwner(request.resource.data.sender.userId) && isSignal(request.resource.data);
          }
        }

        match /typingSignals/{userId} {
          allow read: if canRead(getConversation(conversationId));
          allow create, update: if isOwner(userId) && canPost(getConversation(conversationId))
            && hasExactKeys(['parentId', 'updatedAt'])
            && isOptionalId(request.resource.data.parentId)
            && request.resource.data.updatedAt == request.time
            && isIntervalOver('updatedAt', 500);
        }

        match /messages/{messageId} {
          function hasValidContent(message) {
            return (isMessageText(message.text) || (message.text == '' && message.attachmentIds != []))
              && isOptionalId(message.quotedId)
              && isMentionList(message.mentions)
              && message.attachmentIds.size() == message.attachments.size();
          }

          // Functions list each completed upload in the manifest of the message that it was reserved for.
          function matchesManifest(message) {
            let manifest = get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)/attachmentManifests/$(messageId)).data;
            return manifest.uploaderId == message.authorId
              && message.attachmentIds.size() == manifest.attachmentIds.size()
              && message.attachmentIds.hasAll(manifest.attachmentIds)
              && message.attachments.hasAll(manifest.attachments);
          }

          // Threads have one level. A deleted parent keeps its thread.
          function isTopLevelMessage(id) {
            return isOptionalId(id)
              && get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)/messages/$(id)).data.parentId == null;
          }

          // A counter names one message, so a batch holds no second one.
          function isCounted(message) {
            let counter = getAfter(/databases/$(database)/documents/workspaces/$(workspaceId)/members/$(request.auth.uid)/messageCounters/current).data;
            return counter.countedAt == request.time
              && counter.messageKey == conversationId + ':' + messageId
              && counter.hasChannelMention == message.mentions.hasAny(['@channel', '@here']);
          }

          function listRequiredFields() {
            return [
              'kind', 'origin', 'conversationId', 'authorId', 'parentId', 'text', 'quotedId', 'mentions',
              'attachmentIds', 'attachments', 'reactions', 'createdAt', 'updatedAt', 'editedAt', 'deletedAt'
            ];
          }

          function isNewMessage(message) {
            let isBroadcast = message.parentId != null && message.get('isBroadcast', false) == true;
            return hasExactKeys(listRequiredFields().concat(isBroadcast ? ['isBroadcast'] : []))
              && isId(messageId)
              && message.kind == 'text'
              && message.origin == 'user'
              && hasValidContent(message)
              && message.conversationId == conversationId
              && (message.parentId == null || isTopLevelMessage(message.parentId))
              && message.reactions == {}
              && ((message.attachmentIds == [] && message.attachments == []) || matchesManifest(message))
              && message.createdAt == request.time
              && message.editedAt == null
              && message.deletedAt == null;
          }

          // Restates `isEditable` of domain/messages/messageKinds.ts. tests/rules/messages.kinds.test.ts keeps them equal.
          function isEdit(message) {
            return changesOnly(['text', 'mentions', 'editedAt', 'updatedAt'])
              && hasValidContent(message)
              && message.kind == 'text'
              && message.origin in ['user', 'import']
              && message.editedAt == request.time;
          }

          // Leaves only the common fields, whatever the kind was.
          function isDeletion(message) {
            let keptFields = ['origin', 'conversationId', 'authorId', 'parentId', 'createdAt', 'editedAt', 'replyCount', 'replySummary', 'tasks'];
            return message.keys().hasOnly(listRequiredFields().concat(keptFields))
              && !message.diff(resource.data).affectedKeys().hasAny(keptFields)
              && message.kind == 'deleted'
              && message.reactions == {}
              && message.text == ''
              && message.quotedId == null
              && message.mentions == []
              && message.attachmentIds == []
              && message.attachments == []
              && message.deletedAt == request.time;
          }

          allow read: if canRead(getConversation(conversationId));
          allow create: if isOwner(request.resource.data.authorId)
            && request.resource.data.updatedAt == request.time
            && isNewMessage(request.resource.data)
            && isCounted(request.resource.data)
            && canPostIn(getConversation(conversationId), getVisibleParentId(request.resource.data));
          allow update: if isOwner(resource.data.authorId)
            && request.resource.data.updatedAt == request.time
            && resource.data.deletedAt == null
            && ((isEdit(request.resource.data) && isCounted(request.resource.data) && canPostIn(getConversation(conversationId), getVisibleParentId(resource.data)))
              || (isDeletion(request.resource.data) && canRead(getConversation(conversationId))));

          match /pollVotes/{userId} {
            function isVote(indexes, poll) {
              return hasExactKeys(['optionIndexes']) && indexes is list && poll.isClosed == false
                && indexes.hasOnly([0, 1, 2, 3, 4, 5, 6, 7, 8, 9][0:poll.options.size()])
                && indexes.size() == indexes.toSet().size()
                && (poll.isMultipleChoice || indexes.size() <= 1);
            }

            allow create, update: if isOwner(userId) && canPost(getConversation(conversationId))
              && isVote(request.resource.data.optionIndexes,
                get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)/messages/$(messageId)).data.poll);
          }

          match /linkImages/{imageId} {
            allow get: if canRead(getConversation(conversationId));
          }
        }
      }
    }
  }
}
