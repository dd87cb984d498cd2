const COLLECTIONS = ["sessionPlayers", "courts", "partnerLocks", "matches"];

/** One account's documents. Each device reaches them through its own `connect()`. */
export function createMemoryCloud() {
  const cloud = {
    /** By session id: `{ revision, sessionPlayers, courts, partnerLocks, matches }`. */
    copies: new Map(),
    sessions: new Map(),
    players: new Map(),
    writeCount: 0,
    readCount: 0,
    onCommit: () => {},
    connect: () => createConnection(cloud),

    readChanges(sessionId, cursor) {
      const changes = { session: cloud.sessions.get(sessionId) };
      for (const name of COLLECTIONS) changes[name] = cloud.readRecords(sessionId, name, cursor);
      return changes;
    },
    readRecords(sessionId, name, cursor) {
      const documents = Object.values(cloud.copies.get(sessionId)?.[name] ?? {}).filter(
        (document) => document.revision > cursor,
      );
      cloud.readCount += documents.length;
      return documents;
    },
    getRevision: (sessionId) => cloud.copies.get(sessionId)?.revision ?? 0,
    commitPush(push) {
      const { id, revision } = push.session;
      if (cloud.getRevision(id) !== revision - 1) return false;
      const copy = { ...cloud.copies.get(id), revision };
      for (const name of COLLECTIONS) {
        const entries = (push[name] ?? []).map((document) => [document.id, document]);
        copy[name] = { ...copy[name], ...Object.fromEntries(entries) };
      }
      cloud.writeCount += 1;
      cloud.copies.set(id, copy);
      cloud.sessions.set(id, {
        ...cloud.sessions.get(id),
        ...push.session,
        syncedAt: cloud.writeCount,
      });
      cloud.onCommit(push);
      return true;
    },
    updatePlayers(playerIds, merge) {
      const documents = merge(playerIds.flatMap((playerId) => cloud.players.get(playerId) ?? []));
      cloud.writeCount += 1;
      for (const document of documents) {
        cloud.players.set(document.id, { ...document, syncedAt: cloud.writeCount });
      }
      return documents;
    },
    deleteSession(sessionId) {
      cloud.copies.delete(sessionId);
      cloud.sessions.delete(sessionId);
    },
  };
  return cloud;
}

/**
 * A CloudStore whose traffic moves only when the test runs one of `getDeliveries()`. A request, its
 * reply and each collection of a snapshot are separate deliveries.
 */
function createConnection(cloud) {
  const messages = new Set();
  const feeds = new Set();
  let isOnline = true;

  function sendRequest(kind, execute) {
    return new Promise((resolve, reject) => {
      const fail = () => reject(Object.assign(new Error("Offline"), { code: "unavailable" }));
      const enqueueMessage = (messageKind, handle) => {
        const message = {
          kind: messageKind,
          fail,
          run: () => messages.delete(message) && handle(),
        };
        messages.add(message);
      };
      if (!isOnline) return fail();
      enqueueMessage(kind, () => {
        const result = execute();
        enqueueMessage(`${kind}Reply`, () => resolve(result));
      });
    });
  }

  function failMessages() {
    for (const message of messages) message.fail();
    messages.clear();
  }

  function addFeeds(newFeeds) {
    for (const feed of newFeeds) feeds.add(feed);
    return () => newFeeds.forEach((feed) => feeds.delete(feed));
  }

  function createAccountFeed(name, initialCursor, observer) {
    let cursor = initialCursor;
    let wasOnline;
    const getDocuments = () =>
      [...cloud[name].values()].filter(({ syncedAt }) => syncedAt > cursor);
    return {
      kind: `${name}Snapshot`,
      observer,
      isPending: () => wasOnline !== isOnline || (isOnline && getDocuments().length > 0),
      run() {
        wasOnline = isOnline;
        if (!isOnline) return observer.onDisconnect();
        const documents = getDocuments();
        cloud.readCount += documents.length;
        cursor = Math.max(cursor, ...documents.map(({ syncedAt }) => syncedAt));
        observer.onSnapshot({ documents, cursor });
      },
    };
  }

  function createRecordFeed(sessionId, name, initialCursor, observer) {
    let cursor = initialCursor;
    return {
      kind: `${name}Snapshot`,
      observer,
      isPending: () => isOnline && cloud.getRevision(sessionId) > cursor,
      run() {
        const documents = cloud.readRecords(sessionId, name, cursor);
        cursor = cloud.getRevision(sessionId);
        observer.onSnapshot({ [name]: documents });
      },
    };
  }

  return {
    getDeliveries: () => [...messages, ...[...feeds].filter((feed) => feed.isPending())],
    getListenerCount: () => feeds.size,
    /** Going offline fails every request in flight, including those the cloud has executed. */
    setOnline(value) {
      isOnline = value;
      if (!isOnline) failMessages();
    },
    failListeners() {
      for (const feed of feeds) feed.observer.onError();
    },
    cloudStore: {
      readRevision: (sessionId) => sendRequest("head", () => cloud.getRevision(sessionId)),
      readChanges: (...args) => sendRequest("pull", () => cloud.readChanges(...args)),
      commitPush: (push) => sendRequest("push", () => cloud.commitPush(push)),
      updatePlayers: (...args) => sendRequest("players", () => cloud.updatePlayers(...args)),
      watchAccount: (...args) => addFeeds([createAccountFeed(...args)]),
      watchSession: (sessionId, cursor, observer) =>
        addFeeds(COLLECTIONS.map((name) => createRecordFeed(sessionId, name, cursor, observer))),
      reconnect: async () => failMessages(),
    },
  };
}
