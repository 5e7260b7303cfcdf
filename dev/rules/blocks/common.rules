// Guests sign in anonymously, and the rules refuse them everything.
function isSignedIn() {
  return request.auth != null && request.auth.token.firebase.sign_in_provider != 'anonymous';
}

function isUser(userId) {
  return isSignedIn() && request.auth.uid == userId;
}

// An ID token outlives its account, so every write also needs the user's document.
function isMember() {
  return isSignedIn() && exists(/databases/$(database)/documents/users/$(request.auth.uid));
}

// A document's id is its owner's uid, an underscore and the record's id.
function ownsDocumentId(documentId) {
  return isUser(documentId.split('_')[0]);
}

function canWriteRecord(documentId) {
  return ownsDocumentId(documentId) && documentId.matches('[^_]+_.+')
    && hasValidEnvelope(request.resource.data) && isMember();
}

function hasValidEnvelope(data) {
  return data.userId == request.auth.uid && data.updatedAt == request.time
    && data.version == getDocumentVersion();
}

function isTombstone(data) {
  return data.deleted == true && data.keys().hasOnly(['userId', 'version', 'deleted', 'updatedAt']);
}

// Refuses unknown fields, and any change to a field that only the server writes.
function changesOnly(fields) {
  return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys()
    .hasOnly(fields.concat(['userId', 'version', 'deleted', 'updatedAt']));
}
