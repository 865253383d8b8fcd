export interface SocketListener {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection cannot be opened. */
  onClose: (code: number) => void;
}

interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export type OpenSocket = (url: string, listener: SocketListener) => Socket;

export const openWebSocket: OpenSocket = (url, listener) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onMessage(String(data));
  socket.onclose = ({ code }) => listener.onClose(code);
  return socket;
};
