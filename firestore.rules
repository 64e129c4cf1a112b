rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function getUserPath(uid) {
      return /databases/$(database)/documents/users/$(uid);
    }

    // An ID token outlives the revocation of its session by up to an hour.
    function isRevokedSession(uid) {
      return exists(getUserPath(uid))
        && request.auth.token.get('auth_time', 0)
          < get(getUserPath(uid)).data.get('sessionsValidAfter', 0);
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid && !isRevokedSession(uid);
    }

    // An ID token outlives a suspension or deletion by up to an hour, so writes check the record.
    function isActiveUser(uid) {
      return isUser(uid) && get(getUserPath(uid)).data.get('status', 'active') == 'active';
    }

    function isModerator() {
      return isSignedIn()
        && isActiveUser(request.auth.uid)
        && get(getUserPath(request.auth.uid)).data.get('role', 'traveler') == 'moderator';
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isCountryCode(value) {
      return value is string && value.matches('[A-Z]{2}');
    }

    function isCoordinate(lat, lng) {
      return lat is number && lat >= -90 && lat <= 90 && lng is number && lng >= -180 && lng <= 180;
    }

    function isCitySummary(city) {
      return city.keys().hasOnly(['id', 'name', 'countryCode', 'lat', 'lng'])
        && isText(city.id, 1, 128)
        && isText(city.name, 1, 200)
        && isCountryCode(city.countryCode)
        && isCoordinate(city.lat, city.lng);
    }

    // `prefix` is 'public' or 'private'.
    function isOwnMediaId(value, prefix) {
      return value is string
        && value.matches(prefix + '/[^/]+/[0-9a-f]{32}')
        && value.split('/')[1] == request.auth.uid;
    }

    // Only functions write an export, and no client can read or write `accountDeletions`.
    match /dataExports/{uid} {
      allow get: if isUser(uid);
    }

    function getUsernamePath(username) {
      return /databases/$(database)/documents/usernames/$(username);
    }

    match /users/{uid} {
      function getProfileFields() {
        return ['username', 'bio', 'avatarMediaId', 'homeCountry', 'interests', 'termsAcceptedAt'];
      }

      function isInterestList(interests) {
        return interests is list
          && interests.size() >= 1
          && interests.size() == interests.toSet().size()
          && interests.hasOnly(['food', 'nightlife', 'hiddenGems', 'outdoors', 'cafes', 'art', 'localEvents']);
      }

      // The user holds the claim on the new username and no longer holds the previous one.
      function hasValidUsername(user, previous) {
        return user.username == previous.get('username', '')
          || (getAfter(getUsernamePath(user.username)).data.uid == uid
            && (!('username' in previous) || !existsAfter(getUsernamePath(previous.username))));
      }

      function isValidProfile(user, previous) {
        return user.username.matches('[a-z0-9_]{3,20}')
          && hasValidUsername(user, previous)
          && isText(user.get('bio', ''), 0, 160)
          && isAllowedText(user.username + '\n' + user.get('bio', ''))
          && (user.get('avatarMediaId', null) == null || isOwnMediaId(user.avatarMediaId, 'public'))
          && isCountryCode(user.homeCountry)
          && isInterestList(user.interests)
          && user.get('termsAcceptedAt', null) in [previous.get('termsAcceptedAt', null), request.time];
      }

      allow read: if isSignedIn();

      // The first sign-in creates the record without a profile, and onboarding completes it.
      allow create: if isUser(uid)
        && !exists(/databases/$(database)/documents/accountDeletions/$(uid))
        && request.resource.data.keys().hasOnly(getProfileFields().concat(['authId', 'createdAt']))
        && request.resource.data.authId == uid
        && request.resource.data.createdAt == request.time
        && (!request.resource.data.keys().hasAny(getProfileFields())
          || isValidProfile(request.resource.data, {}));

      allow update: if isActiveUser(uid)
        && changesOnly(getProfileFields())
        && isValidProfile(request.resource.data, resource.data);
    }

    // No update is allowed, so the second of two concurrent claims fails.
    match /usernames/{username} {
      function getUsernameAfterWrite() {
        return getAfter(getUserPath(request.auth.uid)).data.username;
      }

      allow get: if isSignedIn();

      allow create: if isUser(request.resource.data.uid)
        && request.resource.data.keys().hasOnly(['uid'])
        && getUsernameAfterWrite() == username;

      allow delete: if isUser(resource.data.uid) && getUsernameAfterWrite() != username;
    }

    match /chatMessages/{messageId} {
      allow read, delete: if isUser(resource.data.userId);
    }

    match /cities/{cityId} {
      allow get: if isSignedIn();
    }

    match /cityGuides/{cityId} {
      allow get: if isSignedIn();
    }

    // Only functions write an insight, its author's edits included.
    match /insights/{insightId} {
      allow read: if isSignedIn()
        && (resource.data.status == 'published' || isUser(resource.data.authorId) || isModerator());
    }

    // The patterns are those of domain/src/moderation/wordFilter.ts; a test compares them.
    function isAllowedText(text) {
      return !text.lower()
        .replace('chinks? (of light|in the)|faggots (and|with|&) (mushy )?(peas|gravy|mash)|ob paki|pakis', ' ')
        .matches('(?s).*((^|[^s])n+[i1!]+gg+[e3]+r|f+[a4@]+gg+[o0]+t|w[e3]tb[a4@]ck|t[o0]w[e3]lh[e3][a4@]d|z[i1]pp[e3]rh[e3][a4@]d|j[i1]gg?[a4@]b[o0][o0]|p[o0]rch ?m[o0]nk[e3]y|(^|[^a-zà-ɏ])(n+[i1!]+gg+([a4@]+h?|uh)|k[i1!]k[e3]|ch[i1!]nk|g[o0][o0]k|sp[i1!]cs|p[a4@]k[i1!]|f[a4@]g|r[a4@]gh[e3][a4@]d|b[e3][a4@]n[e3]r|tr[a4@]nn(y|ie)|sh[e3]m[a4@]l[e3]|r[e3]t[a4@]rd[e3]d)[sz]?($|[^a-zà-ɏ])).*');
    }

    // Only functions write reports and restrictions.
    match /reports/{reportId} {
      allow read: if isModerator();
    }

    match /restrictions/{targetKey} {
      allow read: if isModerator();
    }

    // A moderator reviews a hidden trip, but never a private one.
    match /trips/{tripId} {
      allow get: if resource.data.visibility == 'public' && isModerator();
    }

    function isValidPlan(plan) {
      return isText(plan.name, 1, 60)
        && isCitySummary(plan.city)
        && plan.cityId == plan.city.id
        && (plan.startDate == null || isCalendarDate(plan.startDate))
        && plan.days is int && plan.days >= 1 && plan.days <= 30
        && plan.updatedAt == request.time;
    }

    function isValidPlanItem(item) {
      return item.keys().hasOnly([
          'ownerId', 'planId', 'insightId', 'placeKey', 'placeName', 'lat', 'lng', 'category', 'day',
          'order', 'note'
        ])
        && (item.insightId == null || item.insightId.matches('[A-Za-z0-9_-]{1,128}'))
        && (item.insightId == null || !item.insightId.matches('__.*'))
        && isText(item.placeKey, 1, 200)
        && isText(item.placeName, 1, 120)
        && isCoordinate(item.lat, item.lng)
        && item.category in [
          'food', 'nightlife', 'hiddenGems', 'outdoors', 'cafes', 'art', 'localEvents', 'other'
        ]
        && (item.day == null || (item.day is int && item.day >= 1 && item.day <= 30))
        && item.order is int && item.order >= 0 && item.order <= 1000000
        && (item.note == null || isText(item.note, 1, 500));
    }

    // A batch that also writes the plan has its user checked once, there, instead of for each item.
    function canEditPlanItems(plan) {
      return plan.ownerId == request.auth.uid
        && (plan.updatedAt == request.time || isActiveUser(plan.ownerId));
    }

    // A missing document passes, so that a deletion can be observed and repeated.
    function isMissingDocument() {
      return isSignedIn() && resource == null;
    }

    // Viewers of a share link read through a function. Only functions write `visibility`,
    // `shareToken`, the plan's counts, and the `saves` and `planViewers` collections.
    match /plans/{planId} {
      allow get: if isMissingDocument() || isUser(resource.data.ownerId);
      allow list: if isUser(resource.data.ownerId);
      allow create: if isActiveUser(request.resource.data.ownerId)
        && request.resource.data.keys().hasOnly([
          'ownerId', 'name', 'cityId', 'city', 'startDate', 'days', 'visibility', 'shareToken',
          'createdAt', 'updatedAt', 'placesUpdatedAt'
        ])
        && isValidPlan(request.resource.data)
        && request.resource.data.visibility == 'private'
        && request.resource.data.shareToken == null
        && request.resource.data.createdAt == request.time
        && request.resource.data.placesUpdatedAt == request.time;
      // A repeated create arrives as an update that sets `createdAt` again.
      allow update: if isActiveUser(resource.data.ownerId)
        && changesOnly([
          'name', 'cityId', 'city', 'startDate', 'days', 'createdAt', 'updatedAt', 'placesUpdatedAt'
        ])
        && isValidPlan(request.resource.data)
        && request.resource.data.createdAt in [resource.data.createdAt, request.time]
        && request.resource.data.placesUpdatedAt in [resource.data.placesUpdatedAt, request.time];
      allow delete: if isMissingDocument() || isActiveUser(resource.data.ownerId);

      match /items/{itemId} {
        allow create, update: if request.resource.data.ownerId == request.auth.uid
          && canEditPlanItems(getAfter(/databases/$(database)/documents/plans/$(planId)).data)
          && request.resource.data.planId == planId
          && isValidPlanItem(request.resource.data);
        allow delete: if isMissingDocument() || isActiveUser(resource.data.ownerId);
      }
    }

    // Also matches the collection group query that finds which plans hold a place.
    match /{parentPath=**}/items/{itemId} {
      allow read: if isUser(resource.data.ownerId);
    }

    function hasBlocked(blockerId, blockedUserId) {
      return exists(/databases/$(database)/documents/users/$(blockerId)/blockedUsers/$(blockedUserId));
    }

    match /follows/{followId} {
      function isFollowable(user) {
        return 'username' in user && user.get('status', 'active') == 'active';
      }

      function isValidFollow(follow) {
        return follow.keys().hasOnly(['followerId', 'followeeId', 'createdAt'])
          && isActiveUser(follow.followerId)
          && followId == follow.followerId + '_' + follow.followeeId
          && follow.followeeId != follow.followerId
          && follow.createdAt == request.time
          && isFollowable(get(getUserPath(follow.followeeId)).data)
          && !hasBlocked(follow.followerId, follow.followeeId)
          && !hasBlocked(follow.followeeId, follow.followerId);
      }

      allow read: if isSignedIn();
      allow create: if isValidFollow(request.resource.data);
      // Deleting a missing document is allowed, so that a retry succeeds.
      allow delete: if isSignedIn() && (resource == null || isActiveUser(resource.data.followerId));
    }

    match /users/{uid}/blockedUsers/{blockedUserId} {
      allow read: if isUser(uid);
      allow create, update: if isActiveUser(uid)
        && request.resource.data.keys().hasOnly(['blockedUserId', 'createdAt'])
        && request.resource.data.blockedUserId == blockedUserId
        && request.resource.data.createdAt == request.time
        && blockedUserId != uid
        && exists(getUserPath(blockedUserId));
      allow delete: if isActiveUser(uid);
    }

    // Only triggers write the next two collections.
    match /feedEntries/{entryId} {
      allow read: if isUser(resource.data.followerId);
    }

    match /followeeCities/{followId} {
      allow read: if isUser(resource.data.followerId);
    }

    // A suspended or deleted traveler's trips, photos and stats disappear for everyone else.
    function canReadTravelsOf(ownerId) {
      return isSignedIn() && get(getUserPath(ownerId)).data.get('status', 'active') == 'active';
    }

    function isPublicTrip(trip) {
      return trip.visibility == 'public' && trip.moderationStatus == 'visible';
    }

    // A repeated save writes the whole document again, so it may also renew `createdAt`.
    function hasValidCreationTime() {
      return request.resource.data.createdAt == request.time
        || request.resource.data.createdAt == resource.data.createdAt;
    }

    match /users/{uid}/stats/{audience} {
      allow get: if isUser(uid) || (audience == 'public' && canReadTravelsOf(uid));
      allow list: if isUser(uid);
    }

    match /trips/{tripId} {
      // `timestamp.date` fails for a day that does not exist.
      function isTripDate(value) {
        return isCalendarDate(value)
          && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])) is timestamp;
      }

      function hasValidRoute(route) {
        return isTripDate(route.startDate)
          && isTripDate(route.endDate)
          && route.startDate <= route.endDate
          && route.cities is list
          && route.cities.size() <= 500;
      }

      function isTimeRange(range) {
        return range.size() == 2 && range.from is number && range.to is number;
      }

      function hasValidStories(trip) {
        return isText(trip.story, 0, 5000)
          && trip.dayStories is map
          && trip.dayStories.keys().join('').matches('([0-9]{4}-[0-9]{2}-[0-9]{2})*')
          && trip.dayStories.values().join('').size() <= 100000;
      }

      function isValidTrip(trip) {
        return trip.keys().hasOnly([
            'ownerId', 'title', 'startDate', 'endDate', 'countryCodes', 'cityIds', 'cities',
            'manualRoute', 'timeRange', 'coverPhotoId', 'coverMediaId', 'photoCount', 'visibility',
            'moderationStatus', 'story', 'dayStories', 'createdAt', 'updatedAt'
          ])
          && isActiveUser(trip.ownerId)
          && isText(trip.title, 1, 60)
          && hasValidRoute(trip)
          && (!('manualRoute' in trip)
            || (trip.manualRoute.keys().hasOnly(['startDate', 'endDate', 'cities'])
              && hasValidRoute(trip.manualRoute)))
          && (trip.get('timeRange', null) == null || isTimeRange(trip.timeRange))
          && trip.countryCodes is list
          && trip.countryCodes.join(',').matches('([A-Z]{2}(,[A-Z]{2}){0,249})?')
          && trip.cityIds is list
          && trip.cityIds.size() <= 500
          && (trip.coverPhotoId == null || isText(trip.coverPhotoId, 1, 128))
          && (trip.coverMediaId == null || isOwnMediaId(trip.coverMediaId, 'private'))
          && trip.photoCount is int
          && trip.photoCount >= 0
          && trip.photoCount <= 1000000
          && trip.visibility in ['public', 'private']
          && hasValidStories(trip)
          && (trip.visibility == 'private'
            || isAllowedText([trip.title, trip.story].concat(trip.dayStories.values()).join(' . ')))
          && hasValidCreationTime()
          && trip.updatedAt is timestamp;
      }

      allow read: if isUser(resource.data.ownerId)
        || (isPublicTrip(resource.data) && canReadTravelsOf(resource.data.ownerId));
      allow create: if isValidTrip(request.resource.data)
        && request.resource.data.moderationStatus == 'visible';
      allow update: if isUser(resource.data.ownerId)
        && isValidTrip(request.resource.data)
        && request.resource.data.moderationStatus == resource.data.moderationStatus;
      // Deleting a missing document is allowed, so that a retry succeeds.
      allow delete: if isSignedIn() && (resource == null || isUser(resource.data.ownerId));
    }

    match /photos/{photoId} {
      function isRoundedDegrees(value) {
        return math.abs(value * 100.0 - math.round(value * 100.0)) < 0.000001;
      }

      function hasValidLocation(photo) {
        return ((photo.lat == null && photo.lng == null)
            || (isCoordinate(photo.lat, photo.lng)
              && isRoundedDegrees(photo.lat)
              && isRoundedDegrees(photo.lng)))
          && (photo.countryCode == null || isCountryCode(photo.countryCode))
          && ((photo.city == null && photo.cityId == null)
            || (isCitySummary(photo.city) && photo.cityId == photo.city.id))
          && photo.isCityCorrected is bool;
      }

      function isValidPhoto(photo) {
        return photo.keys().hasOnly([
            'ownerId', 'tripId', 'mediaId', 'localDateTime', 'takenAt', 'lat', 'lng', 'countryCode',
            'cityId', 'city', 'isCityCorrected', 'fingerprint', 'fileSignature', 'caption', 'status',
            'createdAt'
          ])
          && isActiveUser(photo.ownerId)
          && (photo.tripId == null || photo.tripId.matches('[A-Za-z0-9_-]{1,128}'))
          && isOwnMediaId(photo.mediaId, 'private')
          && (photo.localDateTime == null
            || photo.localDateTime.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}'))
          && (photo.takenAt == null || photo.takenAt is number)
          && hasValidLocation(photo)
          && isText(photo.fingerprint, 1, 300)
          && isText(photo.get('fileSignature', ''), 0, 100)
          && isText(photo.caption, 0, 500)
          && (photo.caption == '' || isAllowedText(photo.caption))
          && photo.status in ['uploading', 'ready', 'failed', 'needsLocation']
          && hasValidCreationTime();
      }

      // The trip is checked on read, because a check on write would exceed a batch's 20 rule reads.
      // Requiring one owner makes a photo that names another user's trip id no part of that trip.
      function isInPublicTrip(photo) {
        let trip = get(/databases/$(database)/documents/trips/$(photo.tripId)).data;
        return trip.ownerId == photo.ownerId && isPublicTrip(trip);
      }

      allow read: if isUser(resource.data.ownerId)
        || (canReadTravelsOf(resource.data.ownerId) && isInPublicTrip(resource.data));
      allow create: if isValidPhoto(request.resource.data);
      allow update: if isUser(resource.data.ownerId)
        && isValidPhoto(request.resource.data)
        && request.resource.data.mediaId == resource.data.mediaId;
      allow delete: if isSignedIn() && (resource == null || isUser(resource.data.ownerId));
    }
  }
}
