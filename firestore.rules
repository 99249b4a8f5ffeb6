rules_version = '2';

// The app goes through the functions, which these rules do not bind. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{shopperId} {
      // Rules cannot see that a token was revoked, so deleting an account removes the user document first.
      function isOwner() {
        return request.auth != null
          && request.auth.uid == shopperId
          && exists(/databases/$(database)/documents/users/$(shopperId));
      }

      allow get: if isOwner();

      match /history/{document} {
        allow read: if isOwner();
      }

      match /handoffs/{handoffId} {
        allow read: if isOwner();
      }

      match /lists/{listId} {
        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isList(request.resource.data, listId);
      }
    }

    // Mirrors core/lists/server/stored.ts. Rules cannot loop, so syncLists checks what the arrays hold.
    function isList(data, listId) {
      return data.keys().hasOnly([
          'format', 'id', 'name', 'deleted', 'createdAt', 'updatedAt', 'revision', 'trackedSince',
          'items', 'removals', 'watermarks'
        ])
        && data.format == 2
        && data.id == listId && listId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
        && data.name is string && data.name.matches('.{1,40}') && data.name.trim() != ''
        && data.deleted is bool
        && data.createdAt is int
        && data.updatedAt is int
        // The account's next revision is later than this one, so it cannot lie in the future.
        && data.revision is int && data.revision > 0 && data.revision <= request.time.toMillis()
        && data.trackedSince is int
        && data.items is list && data.items.size() <= 500
        && data.removals is list && data.removals.size() <= 500
        && data.watermarks is list && data.watermarks.size() <= 50;
    }
  }
}
