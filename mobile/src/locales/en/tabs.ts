export const tabs = {
  home: 'Home',
  rooms: 'Rooms',
  letters: 'Letters',
  settings: 'Settings',
  addChore: 'Add a chore',
  addRoom: 'Add a room',
  unread: 'Unread',
};
