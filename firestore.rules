rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isFan(uid) {
      return request.auth != null && request.auth.uid == uid;
    }
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }
    function me() {
      return stored('users', request.auth.uid);
    }
    function isMember(uid) {
      return isFan(uid) && exists(/databases/$(database)/documents/users/$(uid));
    }
    function isModerator() {
      return request.auth != null && me().role == 'moderator';
    }
    function sent() {
      return request.resource.data;
    }
    function hasExactly(keys) {
      return sent().keys().hasOnly(keys) && sent().keys().hasAll(keys);
    }
    function isId(value) {
      return value is string && value.matches('[\\w-]{1,200}');
    }
    function answersPost(id, field, choices) {
      return hasExactly(['postId', 'userId', field])
        && isFan(sent().userId) && !me().banned
        && isId(sent().postId) && id == request.auth.uid + '_' + sent().postId
        && sent()[field] in choices
        && !stored('posts', sent().postId).hidden;
    }

    match /{collection}/{id} {
      allow read: if collection in [
        'leagues', 'teams', 'players', 'directories', 'games', 'broadcasts',
        'boxScores', 'statLines', 'teamLogs', 'seasonTables', 'standings',
        'news', 'chatRooms', 'profiles'
      ];
      allow read: if collection in ['follows', 'blocks', 'reactions', 'rsvps']
        && isFan(resource.data.userId);
      // Undoing what another device has already undone is no error.
      allow delete: if collection in ['follows', 'blocks', 'reactions', 'rsvps']
        && (resource == null ? isFan(id.split('_')[0]) : isFan(resource.data.userId));
    }

    // No get() here: it would be billed for every listener. The server empties removed messages.
    match /games/{gameId}/{collection}/{id} {
      allow read: if collection in ['messages', 'revisions', 'typing'];
    }

    match /games/{gameId}/typing/{uid} {
      allow create, update: if isFan(uid)
        && hasExactly(['userId', 'handle', 'at', 'expireAt'])
        && sent().userId == uid
        && sent().handle == me().handle
        && !me().banned
        && (me().mutedUntil == null || me().mutedUntil < request.time.toMillis())
        && sent().at == request.time
        && sent().expireAt is timestamp
        && sent().expireAt < request.time + duration.value(1, 'd')
        && (resource == null || resource.data.at < request.time - duration.value(3, 's'))
        && stored('chatRooms', gameId).state == 'open';
    }

    match /users/{uid} {
      allow get: if isFan(uid);
      allow update: if isFan(uid)
        && sent().diff(resource.data).affectedKeys().hasOnly(['pushToken', 'notifyPrefs'])
        && (sent().pushToken == null
          || (sent().pushToken is string && sent().pushToken.size() <= 4096))
        && sent().notifyPrefs.keys().hasOnly(['gameStart', 'replies', 'events'])
        && sent().notifyPrefs.gameStart is bool
        && sent().notifyPrefs.replies is bool
        && sent().notifyPrefs.events is bool;
    }

    match /follows/{id} {
      allow create, update: if hasExactly(['userId', 'targetType', 'targetId', 'createdAt'])
        && isMember(sent().userId)
        && sent().targetType in ['league', 'team', 'player']
        && isId(sent().targetId)
        && id == request.auth.uid + '_' + sent().targetType + '_' + sent().targetId
        && sent().createdAt == request.time;
    }

    match /blocks/{id} {
      allow create, update: if hasExactly(['userId', 'blockedId', 'createdAt'])
        && isMember(sent().userId)
        && isId(sent().blockedId) && sent().blockedId != request.auth.uid
        && id == request.auth.uid + '_' + sent().blockedId
        && sent().createdAt == request.time;
    }

    match /reactions/{id} {
      allow create, update: if answersPost(id, 'kind', ['like', 'fire', 'clap']);
    }

    match /rsvps/{id} {
      allow create, update: if answersPost(id, 'status', ['going', 'interested'])
        && stored('posts', sent().postId).type != 'general';
    }

    match /posts/{id} {
      allow get: if resource == null;
      allow read: if resource.data.hidden == false
        || isFan(resource.data.authorId)
        || isModerator();
    }

    match /comments/{id} {
      allow read: if (resource.data.hidden == false
          && (!stored('posts', resource.data.postId).hidden
            || isFan(stored('posts', resource.data.postId).authorId)))
        || isModerator();
    }

    match /creators/{uid} {
      allow read: if isFan(uid) || resource.data.status == 'approved' || isModerator();
    }

    match /offerings/{id} {
      allow read: if isFan(resource.data.creatorId)
        || stored('creators', resource.data.creatorId).status == 'approved'
        || isModerator();
    }

    match /{collection}/{id} {
      allow read: if collection in ['reports', 'moderationLog'] && isModerator();
    }
  }
}
