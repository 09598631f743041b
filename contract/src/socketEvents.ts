/** Events that the server emits to every socket of a reader. */
export interface ServerToClientEvents {
  /** The inbox gained, lost or read an item. It carries no content: the app fetches the inbox. */
  'notifications:changed': () => void;
}
