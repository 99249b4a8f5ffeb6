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

    // Mirrors core/lists/stored.ts. Rules cannot loop, so syncLists checks what the arrays hold when it reads them.
    function isList(data, listId) {
      return data.keys().hasOnly([
          'format', 'id', 'name', 'deleted', 'createdAt', 'updatedAt', 'revision', 'items', 'removals', 'receipts'
        ])
        && data.format == 1
        && data.id == listId && listId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
        && data.name is string && data.name.matches('.{1,40}') && data.name.trim() != ''
        && data.deleted is bool
        && data.createdAt is int
        && data.updatedAt is int
        && data.revision is int
        && data.items is list && data.items.size() <= 500
        && data.removals is list && data.removals.size() <= 500
        && data.receipts is list && data.receipts.size() <= 50;
    }
  }
}
