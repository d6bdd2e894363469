export const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

// A link that a cell handover breaks raises no close event, and JavaScript
// cannot observe protocol-level pings.
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** Exponential, with jitter so that a fleet does not reconnect in one burst. */
function getReconnectDelay(failureCount) {
  const maxDelay = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return maxDelay * (0.5 + Math.random() / 2);
}

function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Keeps a connection to `/live` open until the returned function is called.
 *
 * @param {object} options
 * @param {() => Promise<string>} options.getSessionToken Called before each attempt.
 * @param {(message: {type: string}) => void} options.onMessage
 */
export function openLiveSocket({ url, WebSocket, getSessionToken, onMessage }) {
  let socket = null;
  let heartbeatTimer;
  let reconnectTimer;
  let failureCount = 0;
  let isClosed = false;

  function releaseSocket() {
    clearInterval(heartbeatTimer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect() {
    releaseSocket();
    if (!isClosed) {
      reconnectTimer = setTimeout(connect, getReconnectDelay(failureCount));
      failureCount += 1;
    }
  }

  function createSocket(sessionToken) {
    let isAwaitingReply = true;
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ sessionToken }));
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = scheduleReconnect;
    socket.onmessage = ({ data }) => {
      const message = parseMessage(data);
      if (message) {
        isAwaitingReply = false;
        failureCount = 0;
        onMessage(message);
      }
    };
    heartbeatTimer = setInterval(() => {
      if (isAwaitingReply) {
        scheduleReconnect();
      } else {
        isAwaitingReply = true;
        socket.send(JSON.stringify({ type: 'ping' }));
      }
    }, HEARTBEAT_INTERVAL_MS);
  }

  async function connect() {
    try {
      const sessionToken = await getSessionToken();
      if (!isClosed) {
        createSocket(sessionToken);
      }
    } catch {
      scheduleReconnect();
    }
  }

  connect();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    releaseSocket();
  };
}
