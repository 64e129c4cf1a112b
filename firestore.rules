rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function getUserPath(uid) {
      return /databases/$(database)/documents/users/$(uid);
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

    match /users/{uid} {
      allow read: if isSignedIn();
    }
  }
}
