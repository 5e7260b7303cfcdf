// The last batch that each device committed. The compare-and-set refuses a repeated commit.
match /users/{userId}/replicas/{replicaId} {
  allow get: if isUser(userId);
  allow create, update: if isUser(userId) && isMember() && replicaId.matches('[0-9a-f]{32}')
    && request.resource.data.keys().hasOnly(['batchId', 'previousBatchId'])
    && request.resource.data.batchId.matches('[0-9a-f]{32}')
    && request.resource.data.previousBatchId == (resource == null ? null : resource.data.batchId);
}
