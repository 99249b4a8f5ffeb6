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
        allow read: if isOwner();
      }
    }
  }
}
